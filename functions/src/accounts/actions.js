import { z } from 'zod';
import { normalizeDisplayName, normalizeEmail } from '../../shared/accounts.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../../shared/limits.js';
import { isEmailAddress } from '../../shared/recipients.js';
import { createTextSchema, idSchema } from '../framework/schemas.js';
import { deleteOwnAccount } from './accountDeletion.js';
import { getProfile, listFriends, searchProfiles } from './directory.js';
import { createProfile, updateProfile } from './profiles.js';
import { redeemSignInLink, requestSignInLink } from './signInLinks.js';
import { requestVerification, verifyEmail } from './verification.js';

const shortTextSchema = z.string().max(2000);
const displayNameSchema = shortTextSchema
  .transform(normalizeDisplayName)
  .pipe(createTextSchema(MAX_DISPLAY_NAME_LENGTH, { isRequired: true }));
const emailSchema = shortTextSchema
  .transform(normalizeEmail)
  .refine(isEmailAddress, 'is not an e-mail address');
const linkCodeSchema = z.strictObject({ code: shortTextSchema });

export const actions = {
  'accounts.createProfile': {
    schema: z.strictObject({ displayName: displayNameSchema }),
    allowsMissingProfile: true,
    run: createProfile,
  },
  'accounts.updateProfile': {
    schema: z.strictObject({
      displayName: displayNameSchema.optional(),
      avatarKey: shortTextSchema.min(1).nullish(),
    }),
    run: updateProfile,
  },
  'accounts.getProfile': {
    schema: z.strictObject({ userId: idSchema }),
    allowsSignedOut: true,
    run: getProfile,
  },
  'accounts.listFriends': {
    schema: z.strictObject({ userId: idSchema }),
    allowsSignedOut: true,
    run: listFriends,
  },
  'accounts.search': {
    schema: z.strictObject({ text: shortTextSchema }),
    run: searchProfiles,
  },
  'accounts.requestSignInLink': {
    schema: z.strictObject({ email: emailSchema, isPasswordReset: z.boolean().default(false) }),
    allowsSignedOut: true,
    run: (context, callerId, input) => requestSignInLink(context, input),
  },
  'accounts.redeemSignInLink': {
    schema: linkCodeSchema,
    allowsSignedOut: true,
    run: (context, callerId, input) => redeemSignInLink(context, input),
  },
  'accounts.requestVerification': {
    schema: z.strictObject({}),
    run: (context, callerId, input, account) => requestVerification(context, account.user),
  },
  'accounts.verifyEmail': {
    schema: linkCodeSchema,
    allowsMissingProfile: true,
    run: (context, callerId, input, account) => verifyEmail(context, account.user, input),
  },
  'accounts.delete': {
    schema: z.strictObject({}),
    allowsMissingProfile: true,
    allowsDeletingAccount: true,
    run: (context, callerId, input, account) => deleteOwnAccount(context, account),
  },
};
