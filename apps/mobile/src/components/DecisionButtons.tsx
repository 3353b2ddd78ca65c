import { Row } from '@varanda/ui';
import { type MutationState, SubmitButton } from './SubmitButton';

interface Decision {
  label: string;
  mutation: MutationState;
  onPress: () => void;
}

/** The two answers to a request, side by side at the foot of its card. */
export function DecisionButtons({ decline, accept }: { decline: Decision; accept: Decision }) {
  return (
    <Row gap="sm" align="flex-end" stack>
      <SubmitButton fill compact variant="secondary" {...decline} />
      <SubmitButton fill compact {...accept} />
    </Row>
  );
}
