import { type Language, LANGUAGES } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { ErrorBanner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { Option } from '@/components/lists/option';
import { Sheet } from '@/components/sheets/sheet';
import { chooseLanguage, languageStore } from '@/runtime/language';

/** Its icon and the languages' own names can be understood by someone who reads nothing else here. */
export function LanguagePicker(): ReactElement {
  const current = useStore(languageStore);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const choice = useMutation({ mutationFn: chooseLanguage, onSuccess: close });

  return (
    <>
      <Chip
        icon="translate"
        label={LANGUAGES[current]}
        isSelected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t`Language`} onClose={close}>
          <ErrorBanner
            message={
              choice.isError
                ? t`This language needs a connection the first time. Try again with a signal`
                : null
            }
          />
          {(Object.keys(LANGUAGES) as Language[]).map((language) => (
            <Option
              key={language}
              title={LANGUAGES[language]}
              isSelected={language === current}
              isBusy={choice.isPending && choice.variables === language}
              onPress={() => choice.mutate(language)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
