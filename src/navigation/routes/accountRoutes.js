import {
  SIGN_IN_PATH_PATTERN,
  VERIFY_EMAIL_PATH_PATTERN,
} from '../../../functions/shared/links.js';
import { AboutScreen } from '../../screens/About/AboutScreen.js';
import { CreditsScreen } from '../../screens/About/CreditsScreen.js';
import { PrivacyPolicyScreen, TermsScreen } from '../../screens/About/PolicyScreens.js';
import { EditProfileScreen } from '../../screens/Profile/EditProfileScreen.js';
import { FriendListScreen } from '../../screens/Profile/FriendListScreen.js';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen.js';
import { BlockedPeopleScreen } from '../../screens/Settings/BlockedPeopleScreen.js';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen.js';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen.js';
import { CheckInboxScreen } from '../../screens/SignIn/CheckInboxScreen.js';
import { FinishProfileScreen } from '../../screens/SignIn/FinishProfileScreen.js';
import { NewPasswordScreen } from '../../screens/SignIn/NewPasswordScreen.js';
import { RegisterScreen } from '../../screens/SignIn/RegisterScreen.js';
import { ResetPasswordScreen } from '../../screens/SignIn/ResetPasswordScreen.js';
import { SignInLinkScreen } from '../../screens/SignIn/SignInLinkScreen.js';
import { SignInScreen } from '../../screens/SignIn/SignInScreen.js';
import { VerifyEmailScreen } from '../../screens/SignIn/VerifyEmailScreen.js';

// These screens share one backdrop, so only the card appears to change.
const FADE_OPTIONS = { animation: 'fade' };
// Each link gets a screen of its own, which redeems it once.
const getLinkId = ({ params }) => params?.code;

export const accountRoutes = {
  SignIn: { component: SignInScreen, options: { animation: 'fade_from_bottom' } },
  Register: { component: RegisterScreen, options: FADE_OPTIONS },
  FinishProfile: {
    component: FinishProfileScreen,
    options: { ...FADE_OPTIONS, gestureEnabled: false },
  },
  ResetPassword: { component: ResetPasswordScreen, options: FADE_OPTIONS },
  NewPassword: {
    component: NewPasswordScreen,
    options: { ...FADE_OPTIONS, gestureEnabled: false },
  },
  CheckInbox: { component: CheckInboxScreen, options: FADE_OPTIONS },
  SignInLink: {
    component: SignInLinkScreen,
    options: FADE_OPTIONS,
    path: SIGN_IN_PATH_PATTERN,
    getId: getLinkId,
  },
  VerifyEmail: {
    component: VerifyEmailScreen,
    options: FADE_OPTIONS,
    path: VERIFY_EMAIL_PATH_PATTERN,
    getId: getLinkId,
  },
  Profile: { component: ProfileScreen },
  EditProfile: { component: EditProfileScreen },
  FriendList: { component: FriendListScreen },
  Settings: { component: SettingsScreen },
  BlockedPeople: { component: BlockedPeopleScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  About: { component: AboutScreen },
  Terms: { component: TermsScreen },
  PrivacyPolicy: { component: PrivacyPolicyScreen },
  Credits: { component: CreditsScreen },
};
