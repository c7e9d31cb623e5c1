import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { PillButton } from '../buttons/PillButton';
import { Page } from '../layout/Page';
import { EmptyState } from './EmptyState';

interface CrashGuardProps {
  onCrash(error: unknown): void;
  children: ReactNode;
}

/** Reports a screen that fails to draw, and offers a fresh start. */
export class CrashGuard extends Component<CrashGuardProps> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <Page centered>
        <EmptyState
          icon="triangle-alert"
          title={i18n.t('crash.title')}
          hint={i18n.t('crash.hint')}
        />
        <PillButton
          label={i18n.t('common.tryAgain')}
          onPress={() => this.setState({ crashed: false })}
        />
      </Page>
    ) : (
      this.props.children
    );
  }
}
