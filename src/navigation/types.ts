import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Collection: undefined;
  Reminders: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `cabinetId`, pairs that cabinet again to change its Wi-Fi. */
  AddCabinet: { cabinetId: string } | undefined;
  CabinetSettings: { cabinetId: string };
  CabinetDetail: { cabinetId: string };
  ItemDetail: { itemId: string };
  /** Edits `itemId`, or creates an item in `cabinetId`. */
  ItemForm: { itemId?: string; cabinetId?: string } | undefined;
  /** Edits `tastingId`, or creates a tasting of `itemId`. */
  TastingForm: { tastingId?: string; itemId?: string } | undefined;
  RejectedEdits: undefined;
  Level: undefined;
  /** Edits `reminderId`, or creates a reminder for `cabinetId`. */
  ReminderForm: { reminderId?: string; cabinetId?: string } | undefined;
  Reports: undefined;
  /** `period` is `YYYY-MM` or `YYYY`. */
  ReportDetail: { period: string };
  Shop: undefined;
  Settings: undefined;
  ExchangeRates: undefined;
  DeleteAccount: undefined;
  Import: undefined;
  Export: undefined;
};

export type SignInStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type SignInScreenProps<RouteName extends keyof SignInStackParamList> =
  NativeStackScreenProps<SignInStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
