import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { I18nManager } from 'react-native';
import { Column, IconButton, Row, Text } from '../../../ui';
import type { Span } from './chart/ChartCard';

export interface TabProps {
  profileId: string;
  span: Span;
}

interface StepperProps {
  /** What one step is, as in "Previous day". */
  unit: string;
  title: string;
  atEnd: boolean;
  onStep: (step: -1 | 1) => void;
}

/** Goes back and forth through days, weeks or months. */
export function Stepper({ unit, title, atEnd, onStep }: StepperProps) {
  const [back, on] = I18nManager.isRTL ? [ChevronRight, ChevronLeft] : [ChevronLeft, ChevronRight];
  return (
    <Row>
      <IconButton label={`Previous ${unit}`} icon={back} onPress={() => onStep(-1)} />
      <Column grow aria-live="polite">
        <Text variant="strong" centered>
          {title}
        </Text>
      </Column>
      <IconButton label={`Next ${unit}`} icon={on} disabled={atEnd} onPress={() => onStep(1)} />
    </Row>
  );
}
