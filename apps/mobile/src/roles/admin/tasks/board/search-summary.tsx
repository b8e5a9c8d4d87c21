import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { counted } from '@/components/format';
import { Row } from '@/components/layout';
import { fonts } from '@/theme';
import { useTaskCounts } from '../../queries/tasks';

/** Day shows only its own date's matches, so this leads to the rest. */
export function SearchSummary({
  q,
  onList,
}: {
  q: string;
  onList: () => void;
}): ReactElement | null {
  const counts = useTaskCounts({ q });
  if (!counts) return null;
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <Row>
      <Text role="status" style={fonts.body}>
        {total > 0 ? `${counted(total, 'task')} found on all days` : 'No tasks match'}
      </Text>
      {total > 0 && <Button isSmall look="tinted" label="Show them all" onPress={onList} />}
    </Row>
  );
}
