import { type ImportResult, LIMITS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { counted, joinParts } from '@/components/format';
import { Card, Row } from '@/components/layout';
import { Page } from '@/components/page';
import type { ScreenProps } from '@/navigation/routes';
import { colors, fonts, radii, space } from '@/theme';
import { ColumnList } from './columns';
import { CustomerSample, ProblemList } from './findings';
import { useImport } from './use-import';

const HINT = `Choose a CSV or XLSX file of up to ${LIMITS.import.rows.toLocaleString('en')} rows, with a name and an address in each. Several rows for one customer are several machines. You see a preview before anything is saved.`;

function additions({ customersAdded, machinesAdded }: ImportResult): string {
  return [
    customersAdded > 0 && counted(customersAdded, 'customer'),
    machinesAdded > 0 && counted(machinesAdded, 'machine'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function pinNote({ addedWithoutPin }: ImportResult): string | false {
  return (
    addedWithoutPin > 0 && `${addedWithoutPin} with no pin yet: their first task asks for one.`
  );
}

function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View role="progressbar" aria-label="Importing" aria-valuenow={percent} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'ImportCustomers'>): ReactElement {
  const { preview, imported, isReading, progress, error, pickFile, correct, start } = useImport();
  const isBusy = isReading || progress !== null;

  if (imported) {
    const added = additions(imported);
    return (
      <Page key="imported" footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Banner
          tone="good"
          icon="check-circle"
          title={added ? `Imported ${added}` : 'Everything in this file is there'}
          lines={[pinNote(imported)]}
        />
        <ProblemList problems={imported.problems} />
      </Page>
    );
  }

  if (!preview) {
    const footer = (
      <>
        <ErrorBanner message={error} />
        <Button icon="upload-file" label="Choose a file" isBusy={isReading} onPress={pickFile} />
      </>
    );
    return (
      <Page footer={footer}>
        <EmptyState icon="table-view" title="Bring in your customers" hint={HINT} />
      </Page>
    );
  }

  const { result, upload } = preview;
  const toAdd = additions(result);
  const footer = (
    <>
      <ErrorBanner message={error} />
      {progress !== null && <ProgressBar fraction={progress} />}
      <Button
        label={toAdd ? `Import ${toAdd}` : 'Nothing to import'}
        disabled={!toAdd}
        isBusy={isBusy}
        onPress={start}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <Card>
        <Text style={fonts.title}>{upload.name}</Text>
        <Text role="status" style={fonts.body}>
          {joinParts(
            `${result.customersAdded} new`,
            `${result.customersMatched} already there`,
            counted(result.problems.length, 'problem'),
          )}
        </Text>
        <Row>
          <Button
            isSmall
            look="tinted"
            label="Choose another file"
            disabled={isBusy}
            onPress={pickFile}
          />
        </Row>
      </Card>
      <ProblemList problems={result.problems} />
      <ColumnList result={result} disabled={isBusy} onCorrect={correct} />
      <CustomerSample
        title="New"
        hint={pinNote(result) || undefined}
        customers={result.added}
        total={result.customersAdded}
      />
      <CustomerSample
        title="Already there"
        hint="They stay as they are, and only gain the machines that they lack."
        customers={result.matched}
        total={result.customersMatched}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});
