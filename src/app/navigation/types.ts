import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './routes/accountRoutes';
import type { AppointmentRouteParams } from './routes/appointmentRoutes';
import type { AppointmentEditorRouteParams } from './routes/appointmentEditorRoutes';
import type { ChatRouteParams } from './routes/chatRoutes';
import type { GroupRouteParams } from './routes/groupRoutes';
import type { MeetingRouteParams } from './routes/meetingRoutes';
import type { NewsRouteParams } from './routes/newsRoutes';
import type { NotificationRouteParams } from './routes/notificationRoutes';

export type TabParams = {
  /** `day` (YYYY-MM-DD) selects that day. */
  Calendar: { day?: string } | undefined;
  News: undefined;
  Groups: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type StackParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccountRouteParams &
  AppointmentRouteParams &
  AppointmentEditorRouteParams &
  ChatRouteParams &
  GroupRouteParams &
  MeetingRouteParams &
  NewsRouteParams &
  NotificationRouteParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type SignedOutParams = {
  SignIn: undefined;
  RequestCode: { email: string };
  SetPassword: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<SignedOutParams, Name>;
