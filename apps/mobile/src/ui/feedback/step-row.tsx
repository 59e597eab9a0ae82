import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useColors } from '../theme/theme';

export type StepState = 'waiting' | 'running' | 'done';

/** One step of a long job. */
export function StepRow({ label, state }: { label: string; state: StepState }) {
  const colors = useColors();
  return (
    <Row accessible aria-label={label} aria-busy={state === 'running'} gap="sm" style={{ minHeight: 24 }}>
      <Column align="center" style={{ width: 20 }}>
        {state === 'waiting' && <Icon icon={Circle} size={20} color="outline" />}
        {state === 'running' && <ActivityIndicator size="small" color={colors.primary} />}
        {state === 'done' && <Icon icon={CircleCheck} size={20} color="success" />}
      </Column>
      <Text weight={state === 'running' ? '600' : '400'} color={state === 'waiting' ? 'onSurfaceVariant' : 'onSurface'}>
        {label}
      </Text>
    </Row>
  );
}
