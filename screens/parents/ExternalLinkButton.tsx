import {useState, type ComponentProps} from 'react';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from './Notice';

interface ExternalLinkButtonProps extends Omit<
  ComponentProps<typeof TextButton>,
  'onPress'
> {
  onOpen(): Promise<unknown>;
  /** Shown under the button after `onOpen` rejects. */
  failureText: string;
}

/** Opens a page outside the app. */
export function ExternalLinkButton({
  onOpen,
  failureText,
  ...buttonProps
}: ExternalLinkButtonProps) {
  const [hasFailed, setHasFailed] = useState(false);

  function openLink() {
    setHasFailed(false);
    onOpen().catch(() => setHasFailed(true));
  }

  return (
    <>
      <TextButton {...buttonProps} onPress={openLink} />
      {hasFailed && <Notice tone="warning" text={failureText} />}
    </>
  );
}
