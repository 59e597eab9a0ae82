import { useAction } from '../../data';
import { useServices } from '../../services';
import { ComposeSheet, type ComposeSheetProps } from './compose-sheet';
import { openMessage, type OutgoingMessage } from './open-message';

/** Closes once the message has opened. */
export function SendMessageSheet(props: Omit<ComposeSheetProps, 'action'>) {
  const services = useServices();
  const action = useAction((message: OutgoingMessage) => openMessage(services, message), {
    isErrorInline: true,
    onSuccess: (openedChannel) => openedChannel && props.onClose(),
  });
  return <ComposeSheet action={action} {...props} />;
}
