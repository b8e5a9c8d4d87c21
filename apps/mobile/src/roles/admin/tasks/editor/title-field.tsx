import { matchesSearch } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, Chips } from '@/components/chip';
import { FormText } from '@/components/forms/form-fields';
import { keys } from '@/queries/keys';
import { useRead } from '../../queries/use-read';
import type { TaskForm } from './use-task-form';

/** A new task is offered the shop's usual titles, those that match what is typed first. */
export function TitleField({ form }: { form: TaskForm }): ReactElement {
  const { data } = useRead(keys.usualTitles, (api) => api.call('listUsualTitles'), {
    enabled: !form.saved,
    refetchInterval: false,
  });
  const typed = useWatch({ control: form.control, name: 'title' });
  const usual = form.saved
    ? []
    : (data?.titles ?? []).filter(
        ({ title }, index, all) => all.findIndex((other) => other.title === title) === index,
      );
  // Choosing one must not move it from under the finger.
  const query = usual.some(({ title }) => title === typed) ? '' : typed;
  const rank = ({ title }: { title: string }): number => Number(!matchesSearch(title, query));
  return (
    <View>
      <FormText
        control={form.control}
        name="title"
        label="Title"
        placeholder="Skips stitches on denim"
      />
      <Chips scrolls>
        {usual
          .sort((a, b) => rank(a) - rank(b))
          .map(({ title, type }) => (
            <Chip
              key={title}
              label={title}
              isSelected={title === typed}
              onPress={() => {
                form.setValue('title', title, { shouldValidate: true });
                form.setValue('type', type);
              }}
            />
          ))}
      </Chips>
    </View>
  );
}
