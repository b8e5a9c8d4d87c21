import { phonesIn } from '@dispatch/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { callPhone } from '@/platform/links';
import { colors } from '@/theme';
import { Text } from './text';

interface Props {
  text: string;
  /** What `text` is the start of, so that a number that is cut short is still called in full. */
  whole?: string;
}

/** Goes inside a Text: what someone wrote, with each phone number in it a link that calls. */
export function PhoneLinks({ text, whole = text }: Props): ReactElement {
  const phones = phonesIn(whole).filter(({ start }) => start < text.length);
  return (
    <>
      {phones.map(({ phone, start, end }, index) => (
        <Fragment key={start}>
          {text.slice(phones[index - 1]?.end ?? 0, start)}
          <Text role="link" style={styles.link} onPress={() => callPhone(phone)}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(phones.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  link: { color: colors.primary, textDecorationLine: 'underline' },
});
