import { requireProfile, requireSession, type Page } from '../page.js';
import {
  completeProfile,
  downloadExport,
  showDeletionForm,
  showDeletionResult,
  showWelcome,
  submitDeletionForm,
} from './account.js';
import { showBrief } from './brief.js';
import { customItemPages } from './custom-items.js';
import { showCreator, showItem } from './details.js';
import { saveEventLocation, showCityPicker } from './event-locations.js';
import { importPages } from './imports.js';
import { showHousehold, showLeaveForm, submitJoinForm, submitLeaveForm } from './household.js';
import { showPaidPlan, showPrivacy, showTerms } from './information.js';
import { acceptInvite, saveSharing, showInvite, showSharing } from './invite.js';
import { mutationPages } from './mutations.js';
import { showMyList } from './my-list.js';
import { saveReleasePreferences, showReleasePreferences } from './release-preferences.js';
import { showSearch } from './search.js';
import {
  saveAlertHours,
  saveAlertKind,
  saveChoice,
  saveProfile,
  showSettings,
} from './settings.js';
import { showSharedList } from './shared-list.js';
import { requestSignInLink, showSignIn, signIn, signOut } from './sign-in.js';
import { showUnsubscribeForm, submitUnsubscribeForm } from './unsubscribe.js';
import { showUpNext } from './up-next.js';

export const pages: Page[] = [
  { method: 'get', path: '/sign-in', handle: showSignIn },
  { method: 'post', path: '/sign-in', handle: requestSignInLink },
  { method: 'post', path: '/session', handle: signIn },
  { method: 'post', path: '/sign-out', handle: signOut },
  { method: 'get', path: '/welcome', handle: requireSession(showWelcome) },
  { method: 'post', path: '/welcome', handle: requireSession(completeProfile) },
  { method: 'get', path: '/', handle: requireProfile(showBrief) },
  { method: 'get', path: '/up-next', handle: requireProfile(showUpNext) },
  { method: 'get', path: '/my-list', handle: requireProfile(showMyList) },
  { method: 'get', path: '/search', handle: requireProfile(showSearch) },
  { method: 'get', path: '/titles/:id', handle: showItem },
  { method: 'get', path: '/creators/:id', handle: requireProfile(showCreator) },
  { method: 'get', path: '/places', handle: requireProfile(showCityPicker) },
  { method: 'post', path: '/places', handle: requireProfile(saveEventLocation) },
  { method: 'get', path: '/household', handle: requireProfile(showHousehold) },
  { method: 'post', path: '/household', handle: requireProfile(submitJoinForm) },
  { method: 'get', path: '/household/leave', handle: requireProfile(showLeaveForm) },
  { method: 'post', path: '/household/leave', handle: requireProfile(submitLeaveForm) },
  { method: 'get', path: '/shared/:token', handle: showSharedList },
  { method: 'get', path: '/invite', handle: showInvite },
  { method: 'post', path: '/invite', handle: requireProfile(acceptInvite) },
  { method: 'get', path: '/friends/:id/sharing', handle: requireProfile(showSharing) },
  { method: 'post', path: '/friends/:id/sharing', handle: requireProfile(saveSharing) },
  { method: 'get', path: '/settings', handle: requireProfile(showSettings) },
  { method: 'post', path: '/settings/choices', handle: requireProfile(saveChoice) },
  { method: 'post', path: '/settings/alert-kinds', handle: requireProfile(saveAlertKind) },
  { method: 'post', path: '/settings/alert-hours', handle: requireProfile(saveAlertHours) },
  { method: 'post', path: '/settings', handle: requireProfile(saveProfile) },
  { method: 'get', path: '/settings/services', handle: requireProfile(showReleasePreferences) },
  { method: 'post', path: '/settings/services', handle: requireProfile(saveReleasePreferences) },
  { method: 'get', path: '/settings/export', handle: requireSession(downloadExport) },
  { method: 'get', path: '/settings/delete-account', handle: requireSession(showDeletionForm) },
  { method: 'post', path: '/settings/delete-account', handle: requireSession(submitDeletionForm) },
  { method: 'get', path: '/account-deleted', handle: showDeletionResult },
  { method: 'get', path: '/unsubscribe', handle: showUnsubscribeForm },
  { method: 'post', path: '/unsubscribe', isCsrfExempt: true, handle: submitUnsubscribeForm },
  { method: 'get', path: '/plus', handle: requireProfile(showPaidPlan) },
  { method: 'get', path: '/privacy', handle: showPrivacy },
  { method: 'get', path: '/terms', handle: showTerms },
  ...customItemPages,
  ...importPages,
  ...mutationPages,
];
