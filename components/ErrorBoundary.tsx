import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PrimaryButton} from './buttons/PrimaryButton';
import {FullScreenMessage} from './FullScreenMessage';

function CrashMessage({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <FullScreenMessage
      title={t('faults.crashTitle')}
      body={t('faults.crashBody')}>
      <PrimaryButton
        icon="retry"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </FullScreenMessage>
  );
}

/** After a render error, offers to mount its children afresh. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <CrashMessage onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
