import { type ImportResult, LIMITS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { counted, joinParts } from '@/components/format';
import { Row, surfaces } from '@/components/layout';
import { Page } from '@/components/page';
import { ProgressBar } from '@/components/progress-bar';
import type { ScreenProps } from '@/navigation/routes';
import { fonts } from '@/theme';
import { ColumnList } from './columns';
import { CustomerTable } from './customer-table';
import { ProblemList } from './problems';
import { SimilarRows } from './similar-rows';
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

export function ImportScreen({ navigation }: ScreenProps<'ImportCustomers'>): ReactElement {
  const { preview, imported, isReading, progress, error, pickFile, correct, start } = useImport();
  const isBusy = isReading || progress !== null;

  if (imported) {
    const added = additions(imported);
    return (
      <Page isWide key="imported" footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Banner
          tone="good"
          icon="check-circle"
          title={added ? `Imported ${added}` : 'Everything in this file is there'}
        />
        <ProblemList problems={imported.problems} />
      </Page>
    );
  }

  if (!preview) {
    return (
      <Page>
        <EmptyState
          icon="table-view"
          title="Bring in your customers"
          hint={HINT}
          action={{ look: 'primary', label: 'Choose a file', isBusy: isReading, onPress: pickFile }}
        />
        <ErrorBanner message={error} />
      </Page>
    );
  }

  const { result, upload } = preview;
  const toAdd = additions(result);
  const footer = (
    <>
      <ErrorBanner message={error} />
      {progress !== null && <ProgressBar fraction={progress} label="Importing" />}
      <Button
        label={toAdd ? `Import ${toAdd}` : 'Nothing to import'}
        disabled={!toAdd}
        isBusy={isBusy}
        onPress={start}
      />
    </>
  );
  return (
    <Page isWide footer={footer}>
      <Row>
        <View style={surfaces.grow}>
          <Text style={fonts.title}>{upload.name}</Text>
          <Text role="status" style={fonts.body}>
            {joinParts(
              `${result.customersAdded} new`,
              result.customersMatched > 0 && `${result.customersMatched} already there`,
              counted(result.problems.length, 'problem'),
            )}
          </Text>
        </View>
        <Button isSmall look="tinted" label="Another file" disabled={isBusy} onPress={pickFile} />
      </Row>
      <ColumnList isUnsure result={result} disabled={isBusy} onCorrect={correct} />
      <SimilarRows
        rows={result.similar}
        onDecide={(row, isSame) => {
          if (!isBusy) correct({ isSame: { ...upload.isSame, [row]: isSame } });
        }}
      />
      <ProblemList problems={result.problems} />
      <CustomerTable title="New" customers={result.added} total={result.customersAdded} />
      <CustomerTable
        title="Already there"
        hint="They stay as they are, and only gain the machines that they lack."
        customers={result.matched}
        total={result.customersMatched}
      />
      <ColumnList result={result} disabled={isBusy} onCorrect={correct} />
    </Page>
  );
}
