import {act} from '@testing-library/react-native';
import type {ConfirmationRequest, Dialogs} from '@/types/dependencies/Dialogs';
import {advanceTime} from './userActions';

export class FakeDialogs implements Dialogs {
  openRequest: ConfirmationRequest | null = null;
  private resolveRequest: (isConfirmed: boolean) => void;

  requestConfirmation(request: ConfirmationRequest) {
    this.openRequest = request;
    return new Promise<boolean>((resolve) => (this.resolveRequest = resolve));
  }

  async pressButton(label: string) {
    const {confirmLabel, cancelLabel} = this.openRequest ?? {};
    if (label !== confirmLabel && label !== cancelLabel) {
      throw new Error(`label must be "${confirmLabel}" or "${cancelLabel}", received "${label}"`);
    }
    this.openRequest = null;
    await act(async () => this.resolveRequest(label === confirmLabel));
    await advanceTime();
  }
}
