import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CategoryFilter} from '@/types/models/CategoryFilter';
import type {Period, StatsPeriod} from '@/types/models/Period';
import type {YearMonth} from '@/utils/date/yearMonth';

export type BackupAction = 'backUp' | 'restore';

export type TabParamList = {
  Log: {performerId?: string} | undefined;
  Performers: undefined;
  Stats: {period?: StatsPeriod; filter?: CategoryFilter; suggestedMonth?: YearMonth} | undefined;
  Settings: {pendingAction?: BackupAction} | undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecordEdit: {recordId: string};
  PerformerCreate: {selectInLog: boolean};
  PerformerEdit: {performerId: string};
  PerformerDetail: {performerId: string; filter?: CategoryFilter};
  Categories: undefined;
  ShareImage: {period: Period; filter: CategoryFilter};
  SignIn: {nextAction: BackupAction};
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
