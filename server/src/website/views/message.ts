import type { Request } from 'express';

import type { ErrorCode, HttpError } from '../../http/errors.js';
import type { PageView } from '../page.js';
import { createSignInPath, getOriginatingPath } from '../paths.js';

export interface PageLink {
  label: string;
  href: string;
}

/** The content of an empty, error or confirmation state. */
export interface Message {
  icon: string;
  heading: string;
  text: string;
  link?: PageLink;
}

export function createMessageView(message: Message, status = 200): PageView {
  return { template: 'message', title: message.heading, status, data: { message } };
}

export function describeError(code: ErrorCode, originatingPath: string): Message {
  const retryLink = { label: 'Try again', href: originatingPath };
  const homeLink = { label: 'Go to Morrow', href: '/' };

  switch (code) {
    case 'not_found':
      return {
        icon: 'compass-fill',
        heading: 'Page not found',
        text: 'The address may be mistyped, or the page is no longer here.',
        link: homeLink,
      };
    case 'invalid_request':
    case 'payload_too_large':
      return {
        icon: 'link-break-bold',
        heading: 'That did not work',
        text: 'The address or the form was not one that Morrow can read. Nothing was changed.',
        link: homeLink,
      };
    case 'forbidden':
      return {
        icon: 'clock-countdown-fill',
        heading: 'This page has expired',
        text: 'Nothing was changed. Open the page again and repeat your last step.',
        link: retryLink,
      };
    case 'stale_value':
      return {
        icon: 'clock-countdown-fill',
        heading: 'This page was out of date',
        text: 'It was just changed elsewhere, so nothing was saved.',
        link: { label: 'Go back', href: originatingPath },
      };
    case 'undo_expired':
      return {
        icon: 'clock-countdown-fill',
        heading: 'Too late to undo',
        text: 'A change can be undone for one day.',
        link: { label: 'Go back', href: originatingPath },
      };
    case 'import_too_large':
      return {
        icon: 'file-zip-fill',
        heading: 'That upload is too large',
        text: 'An import can have up to 50 MB. Zip the files, or bring them in parts.',
        link: { label: 'Back to Import', href: '/import' },
      };
    case 'rate_limited':
      return {
        icon: 'hourglass-medium-fill',
        heading: 'Too many attempts',
        text: 'Wait a few minutes, then try again.',
        link: retryLink,
      };
    case 'sign_in_link_invalid':
      return {
        icon: 'link-break-bold',
        heading: 'Link no longer valid',
        text: 'This sign-in link has expired or was already used.',
        link: { label: 'Get a new link', href: createSignInPath(originatingPath) },
      };
    case 'invite_invalid':
      return {
        icon: 'link-break-bold',
        heading: 'Invite no longer valid',
        text: 'Ask your friend to send you a new one.',
        link: homeLink,
      };
    case 'self_invite':
      return {
        icon: 'users-fill',
        heading: 'This is your own invite',
        text: 'Send the link to a friend so that they can accept it.',
        link: homeLink,
      };
    case 'already_friends':
      return {
        icon: 'users-fill',
        heading: 'You are already friends',
        text: 'Find their list under Friends in the app.',
        link: homeLink,
      };
    case 'friend_limit_reached':
      return {
        icon: 'users-fill',
        heading: 'No room for another friend',
        text: 'One of you has reached the limit. Remove a friend in the app, then try again.',
        link: retryLink,
      };
    case 'services_unavailable':
      return {
        icon: 'cloud-slash-fill',
        heading: 'Couldn’t load the services',
        text: 'The catalogue did not answer. Try again in a moment.',
        link: retryLink,
      };
    case 'search_unavailable':
      return {
        icon: 'cloud-slash-fill',
        heading: 'Search unavailable',
        text: 'The catalogues did not answer. Try again in a moment.',
        link: retryLink,
      };
    case 'search_rate_limited':
      return {
        icon: 'hourglass-medium-fill',
        heading: 'Too many searches',
        text: 'You have searched a lot in the last minute. Wait a moment, then try again.',
        link: retryLink,
      };
    case 'link_unsupported':
      return {
        icon: 'link-break-bold',
        heading: 'Morrow cannot read that link',
        text: 'Search for the title or the name instead.',
      };
    case 'paid_plan_required':
      return {
        icon: 'lock-simple-fill',
        heading: 'This needs Morrow Plus',
        text: 'Your account is on the free plan, so nothing was changed.',
        link: { label: 'About Morrow Plus', href: '/plus' },
      };
    case 'episode_not_aired':
      return {
        icon: 'calendar-dots-fill',
        heading: 'Not aired yet',
        text: 'You can mark this episode from the day it airs.',
        link: { label: 'Go back', href: originatingPath },
      };
    default:
      return {
        icon: 'warning-fill',
        heading: 'Something went wrong',
        text: 'Morrow could not finish that. Try again in a moment.',
        link: retryLink,
      };
  }
}

export function createErrorView(error: HttpError, request: Request): PageView {
  return createMessageView(describeError(error.code, getOriginatingPath(request)), error.status);
}
