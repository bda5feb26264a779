import type {Dependencies} from '@/types/dependencies/Dependencies';
import type {ConfirmationRequest} from '@/types/dependencies/Dialogs';
import type {FakeBackupApiState} from './FakeBackupApi/FakeBackupApi';

/** Stands for an arriving email or notification. */
export interface BannerMessage {
  title: string;
  body: string;
  onPress?: () => void;
}

export interface DialogRequest extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

/** What the stand-ins draw above the app. */
export interface Overlays {
  showBanner: (message: BannerMessage) => void;
  showDialog: (request: DialogRequest) => void;
}

interface DevSwitch {
  label: string;
  onChange: (isOn: boolean) => void;
}

export interface DevEnvironment {
  dependencies: Dependencies;
  switches: DevSwitch[];
}

export interface FakeApiPersistence {
  initialState?: FakeBackupApiState;
  onStateChange?: (state: FakeBackupApiState) => void;
}
