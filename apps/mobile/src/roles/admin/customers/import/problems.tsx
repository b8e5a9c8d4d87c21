import { IMPORT_PROBLEMS, type ImportProblem } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { Card, Row, Section } from '@/components/layout';
import { useShown } from '@/components/lists/use-shown';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { saveFile } from '@/platform/files';
import { colors, fonts } from '@/theme';

/** The apostrophe keeps a spreadsheet from running the file's text as a formula. */
const csvCell = (text: string): string =>
  `"${text.replace(/^\s*[=+@-]/, "'$&").replaceAll('"', '""')}"`;

function download(problems: ImportProblem[]): Promise<boolean> {
  const lines = problems.map(({ row, code, values }) =>
    [String(row), IMPORT_PROBLEMS[code], values.column ?? '', values.text].map(csvCell).join(),
  );
  // Without the byte-order mark, Excel does not read it as UTF-8.
  const text = ['\ufeffRow,Problem,Column,Text', ...lines].join('\r\n');
  return saveFile('import-problems.csv', 'text/csv', new TextEncoder().encode(text));
}

function ProblemGroup({
  title,
  problems,
}: {
  title: string;
  problems: ImportProblem[];
}): ReactElement {
  const { shown, moreButton } = useShown(problems, { first: 3 });
  return (
    <View>
      <Text
        style={[fonts.strong, { color: colors.warning }]}
      >{`${title} (${problems.length})`}</Text>
      {shown.map(({ row, values }, index) => (
        <Text key={index} selectable numberOfLines={2} style={fonts.detail}>
          {`Row ${row}${values.text && `: ${values.text}`}`}
        </Text>
      ))}
      {moreButton && <Row>{moreButton}</Row>}
    </View>
  );
}

export function ProblemList({ problems }: { problems: ImportProblem[] }): ReactElement | null {
  const saving = useGuardedMutation(() => download(problems));
  if (problems.length === 0) return null;
  return (
    <Section title={`Problems (${problems.length})`}>
      <Card>
        {Object.entries(IMPORT_PROBLEMS).map(([code, title]) => {
          const ofKind = problems.filter((problem) => problem.code === code);
          return ofKind.length > 0 && <ProblemGroup key={code} title={title} problems={ofKind} />;
        })}
        <Row>
          <Button
            isSmall
            look="tinted"
            icon="download"
            label="Download problems"
            onPress={() => saving.mutate()}
          />
        </Row>
        <FieldError error={saving.errorMessage} />
      </Card>
    </Section>
  );
}
