import * as zod from 'zod';

export const requestCodeBodyLanguageDefault = `pt`;

export const RequestCodeBody = zod.object({
  "email": zod.email(),
  "language": zod.enum(['en', 'pt']).default(requestCodeBodyLanguageDefault)
})


export const verifyCodeBodyCodeMin = 1;
export const verifyCodeBodyCodeMax = 20;

export const verifyCodeBodyLanguageDefault = `pt`;

export const VerifyCodeBody = zod.object({
  "email": zod.email(),
  "code": zod.string().min(verifyCodeBodyCodeMin).max(verifyCodeBodyCodeMax),
  "language": zod.enum(['en', 'pt']).default(verifyCodeBodyLanguageDefault)
})


export const cancelChargeBodyNoteMin = 1;
export const cancelChargeBodyNoteMax = 1000;



export const CancelChargeBody = zod.object({
  "note": zod.string().min(cancelChargeBodyNoteMin).max(cancelChargeBodyNoteMax)
})


/**
 * Start an attempt and return its checkout URL or Pix payload. The charge stays open.
 */
export const PayChargeBody = zod.object({
  "method": zod.enum(['card', 'pix'])
})


export const settleChargeBodyNoteOneMin = 1;
export const settleChargeBodyNoteOneMax = 1000;

export const settleChargeBodyNoteDefault = null;

export const SettleChargeBody = zod.object({
  "proofId": zod.uuid(),
  "note": zod.union([zod.string().min(settleChargeBodyNoteOneMin).max(settleChargeBodyNoteOneMax),zod.null()]).default(settleChargeBodyNoteDefault)
})


export const createCondoBodyUnitsItemIdDefault = null;
export const createCondoBodyUnitsItemBlockDefault = ``;
export const createCondoBodyUnitsItemBlockMax = 40;

export const createCondoBodyUnitsItemNumberMin = 1;
export const createCondoBodyUnitsItemNumberMax = 40;

export const createCondoBodyUnitsItemFractionOneMax = 40;

export const createCondoBodyUnitsItemFractionDefault = null;
export const createCondoBodyUnitsMin = 1;
export const createCondoBodyUnitsMax = 5000;

export const createCondoBodyNameMin = 1;
export const createCondoBodyNameMax = 120;

export const createCondoBodyCityMin = 1;
export const createCondoBodyCityMax = 120;

export const createCondoBodyTimeZoneDefault = null;

export const CreateCondoBody = zod.object({
  "units": zod.array(zod.object({
  "id": zod.union([zod.uuid(),zod.null()]).default(createCondoBodyUnitsItemIdDefault),
  "block": zod.string().max(createCondoBodyUnitsItemBlockMax).default(createCondoBodyUnitsItemBlockDefault),
  "number": zod.string().min(createCondoBodyUnitsItemNumberMin).max(createCondoBodyUnitsItemNumberMax),
  "fraction": zod.union([zod.string().max(createCondoBodyUnitsItemFractionOneMax),zod.null()]).default(createCondoBodyUnitsItemFractionDefault)
}).describe('`fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares.')).min(createCondoBodyUnitsMin).max(createCondoBodyUnitsMax),
  "name": zod.string().min(createCondoBodyNameMin).max(createCondoBodyNameMax),
  "city": zod.string().min(createCondoBodyCityMin).max(createCondoBodyCityMax),
  "state": zod.enum(['AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA', 'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO']),
  "timeZone": zod.union([zod.enum(['America/Noronha', 'America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco']).describe('One IANA zone for each of Brazil\'s four offsets.'),zod.null()]).default(createCondoBodyTimeZoneDefault)
})


export const updateCondoBodyNameMin = 1;
export const updateCondoBodyNameMax = 120;

export const updateCondoBodyCityMin = 1;
export const updateCondoBodyCityMax = 120;

export const updateCondoBodyTimeZoneDefault = null;

export const UpdateCondoBody = zod.object({
  "name": zod.string().min(updateCondoBodyNameMin).max(updateCondoBodyNameMax),
  "city": zod.string().min(updateCondoBodyCityMin).max(updateCondoBodyCityMax),
  "state": zod.enum(['AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA', 'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO']),
  "timeZone": zod.union([zod.enum(['America/Noronha', 'America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco']).describe('One IANA zone for each of Brazil\'s four offsets.'),zod.null()]).default(updateCondoBodyTimeZoneDefault)
})


export const issueFeeRunBodyReferenceMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const issueFeeRunBodyTotalCentsMin = 1;
export const issueFeeRunBodyTotalCentsMax = 99999999999;

export const issueFeeRunBodyReserveCentsDefault = 0;
export const issueFeeRunBodyReserveCentsMin = 0;
export const issueFeeRunBodyReserveCentsMax = 99999999999;



export const IssueFeeRunBody = zod.object({
  "referenceMonth": zod.string().regex(issueFeeRunBodyReferenceMonthRegExp),
  "dueDate": zod.iso.date(),
  "totalCents": zod.int().min(issueFeeRunBodyTotalCentsMin).max(issueFeeRunBodyTotalCentsMax),
  "reserveCents": zod.int().min(issueFeeRunBodyReserveCentsMin).max(issueFeeRunBodyReserveCentsMax).default(issueFeeRunBodyReserveCentsDefault)
}).describe('`reserveCents` is the part of `totalCents` that goes to the reserve fund.')


export const previewFeeRunBodyReferenceMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const previewFeeRunBodyTotalCentsMin = 1;
export const previewFeeRunBodyTotalCentsMax = 99999999999;

export const previewFeeRunBodyReserveCentsDefault = 0;
export const previewFeeRunBodyReserveCentsMin = 0;
export const previewFeeRunBodyReserveCentsMax = 99999999999;



export const PreviewFeeRunBody = zod.object({
  "referenceMonth": zod.string().regex(previewFeeRunBodyReferenceMonthRegExp),
  "dueDate": zod.iso.date(),
  "totalCents": zod.int().min(previewFeeRunBodyTotalCentsMin).max(previewFeeRunBodyTotalCentsMax),
  "reserveCents": zod.int().min(previewFeeRunBodyReserveCentsMin).max(previewFeeRunBodyReserveCentsMax).default(previewFeeRunBodyReserveCentsDefault)
}).describe('`reserveCents` is the part of `totalCents` that goes to the reserve fund.')


export const publishNoticeBodyTitleMin = 1;
export const publishNoticeBodyTitleMax = 120;

export const publishNoticeBodyTextMin = 1;
export const publishNoticeBodyTextMax = 2000;

export const publishNoticeBodyPhotoIdsMax = 4;

export const publishNoticeBodyPinnedDefault = false;
export const publishNoticeBodyUrgentDefault = false;

export const PublishNoticeBody = zod.object({
  "title": zod.string().min(publishNoticeBodyTitleMin).max(publishNoticeBodyTitleMax),
  "text": zod.string().min(publishNoticeBodyTextMin).max(publishNoticeBodyTextMax),
  "photoIds": zod.array(zod.uuid()).max(publishNoticeBodyPhotoIdsMax).optional(),
  "pinned": zod.boolean().default(publishNoticeBodyPinnedDefault),
  "urgent": zod.boolean().default(publishNoticeBodyUrgentDefault)
})


export const createPostBodyTextDefault = ``;
export const createPostBodyTextMax = 2000;

export const createPostBodyPhotoIdsMax = 4;

export const createPostBodyPollOptionsItemMin = 1;
export const createPostBodyPollOptionsItemMax = 120;

export const createPostBodyPollOptionsMax = 6;



export const CreatePostBody = zod.object({
  "text": zod.string().max(createPostBodyTextMax).default(createPostBodyTextDefault),
  "photoIds": zod.array(zod.uuid()).max(createPostBodyPhotoIdsMax).optional(),
  "pollOptions": zod.array(zod.string().min(createPostBodyPollOptionsItemMin).max(createPostBodyPollOptionsItemMax)).max(createPostBodyPollOptionsMax).optional()
}).describe('A poll\'s question is `text`.')


export const replaceUnitsBodyUnitsItemIdDefault = null;
export const replaceUnitsBodyUnitsItemBlockDefault = ``;
export const replaceUnitsBodyUnitsItemBlockMax = 40;

export const replaceUnitsBodyUnitsItemNumberMin = 1;
export const replaceUnitsBodyUnitsItemNumberMax = 40;

export const replaceUnitsBodyUnitsItemFractionOneMax = 40;

export const replaceUnitsBodyUnitsItemFractionDefault = null;
export const replaceUnitsBodyUnitsMin = 1;
export const replaceUnitsBodyUnitsMax = 5000;



export const ReplaceUnitsBody = zod.object({
  "units": zod.array(zod.object({
  "id": zod.union([zod.uuid(),zod.null()]).default(replaceUnitsBodyUnitsItemIdDefault),
  "block": zod.string().max(replaceUnitsBodyUnitsItemBlockMax).default(replaceUnitsBodyUnitsItemBlockDefault),
  "number": zod.string().min(replaceUnitsBodyUnitsItemNumberMin).max(replaceUnitsBodyUnitsItemNumberMax),
  "fraction": zod.union([zod.string().max(replaceUnitsBodyUnitsItemFractionOneMax),zod.null()]).default(replaceUnitsBodyUnitsItemFractionDefault)
}).describe('`fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares.')).min(replaceUnitsBodyUnitsMin).max(replaceUnitsBodyUnitsMax)
})


export const cancelFeeRunBodyNoteMin = 1;
export const cancelFeeRunBodyNoteMax = 1000;



export const CancelFeeRunBody = zod.object({
  "note": zod.string().min(cancelFeeRunBodyNoteMin).max(cancelFeeRunBodyNoteMax)
})


/**
 * Store a photo (5 MB, 50 megapixels) or a PDF (10 MB) to attach by its id.
 */
export const UploadFileBody = zod.object({
  "file": zod.instanceof(Blob)
})


export const updateProfileBodyNameOneMin = 1;
export const updateProfileBodyNameOneMax = 120;

export const updateProfileBodyNameDefault = null;
export const updateProfileBodyRoleDefaultDefault = null;
export const updateProfileBodyLanguageDefault = null;
export const updateProfileBodyPhotoIdDefault = null;

export const UpdateProfileBody = zod.object({
  "name": zod.union([zod.string().min(updateProfileBodyNameOneMin).max(updateProfileBodyNameOneMax),zod.null()]).default(updateProfileBodyNameDefault),
  "roleDefault": zod.union([zod.enum(['resident', 'manager', 'company', 'provider']),zod.null()]).default(updateProfileBodyRoleDefaultDefault),
  "language": zod.union([zod.enum(['en', 'pt']),zod.null()]).default(updateProfileBodyLanguageDefault),
  "photoId": zod.union([zod.uuid(),zod.null()]).default(updateProfileBodyPhotoIdDefault)
}).describe('An omitted field keeps its value. `photoId: null` removes the photo.')


export const registerDeviceBodyPushTokenMin = 1;
export const registerDeviceBodyPushTokenMax = 1000;



export const RegisterDeviceBody = zod.object({
  "pushToken": zod.string().min(registerDeviceBodyPushTokenMin).max(registerDeviceBodyPushTokenMax),
  "platform": zod.enum(['ios', 'android'])
})


export const setNotificationSettingsBodyMutedTopicsMax = 12;



export const SetNotificationSettingsBody = zod.object({
  "mutedTopics": zod.array(zod.enum(['urgent_notices', 'notices', 'community', 'charges', 'spending', 'purchases', 'packages', 'bookings', 'requests', 'quotes', 'messages', 'membership']).describe('The kinds of notification. A user can mute the pushes of each except urgent notices.')).max(setNotificationSettingsBodyMutedTopicsMax)
})


export const requestMembershipBodyInviteCodeMax = 40;

export const requestMembershipBodyUnitIdDefault = null;
export const requestMembershipBodyOccupancyDefault = null;

export const RequestMembershipBody = zod.object({
  "inviteCode": zod.string().max(requestMembershipBodyInviteCodeMax),
  "unitId": zod.union([zod.uuid(),zod.null()]).default(requestMembershipBodyUnitIdDefault),
  "occupancy": zod.union([zod.enum(['owner', 'tenant']),zod.null()]).default(requestMembershipBodyOccupancyDefault)
}).describe('Staff such as a concierge omit `unitId` and `occupancy`.')


export const ChangeRoleBody = zod.object({
  "role": zod.enum(['resident', 'manager', 'concierge'])
})


/**
 * Publish one notice in several condos, each of which the caller manages.
 */
export const broadcastNoticeBodyTitleMin = 1;
export const broadcastNoticeBodyTitleMax = 120;

export const broadcastNoticeBodyTextMin = 1;
export const broadcastNoticeBodyTextMax = 2000;

export const broadcastNoticeBodyPhotoIdsMax = 4;

export const broadcastNoticeBodyPinnedDefault = false;
export const broadcastNoticeBodyUrgentDefault = false;
export const broadcastNoticeBodyCondoIdsMin = 1;
export const broadcastNoticeBodyCondoIdsMax = 500;



export const BroadcastNoticeBody = zod.object({
  "title": zod.string().min(broadcastNoticeBodyTitleMin).max(broadcastNoticeBodyTitleMax),
  "text": zod.string().min(broadcastNoticeBodyTextMin).max(broadcastNoticeBodyTextMax),
  "photoIds": zod.array(zod.uuid()).max(broadcastNoticeBodyPhotoIdsMax).optional(),
  "pinned": zod.boolean().default(broadcastNoticeBodyPinnedDefault),
  "urgent": zod.boolean().default(broadcastNoticeBodyUrgentDefault),
  "condoIds": zod.array(zod.uuid()).min(broadcastNoticeBodyCondoIdsMin).max(broadcastNoticeBodyCondoIdsMax)
})


export const addPostCommentBodyTextMin = 1;
export const addPostCommentBodyTextMax = 1000;



export const AddPostCommentBody = zod.object({
  "text": zod.string().min(addPostCommentBodyTextMin).max(addPostCommentBodyTextMax)
})


export const SetPostLikeBody = zod.object({
  "isLiked": zod.boolean()
})


export const SetNoticePinBody = zod.object({
  "pinned": zod.boolean()
})


export const ReportPostBody = zod.object({
  "reason": zod.enum(['offensive', 'spam', 'privacy', 'other'])
})


export const setPollVoteBodyVoteIndexMin = 0;
export const setPollVoteBodyVoteIndexExclusiveMax = 6;



export const SetPollVoteBody = zod.object({
  "voteIndex": zod.int().min(setPollVoteBodyVoteIndexMin).lt(setPollVoteBodyVoteIndexExclusiveMax)
})


export const previewUnitListBodyUnitsItemIdDefault = null;
export const previewUnitListBodyUnitsItemBlockDefault = ``;
export const previewUnitListBodyUnitsItemBlockMax = 40;

export const previewUnitListBodyUnitsItemNumberMin = 1;
export const previewUnitListBodyUnitsItemNumberMax = 40;

export const previewUnitListBodyUnitsItemFractionOneMax = 40;

export const previewUnitListBodyUnitsItemFractionDefault = null;
export const previewUnitListBodyUnitsMin = 1;
export const previewUnitListBodyUnitsMax = 5000;



export const PreviewUnitListBody = zod.object({
  "units": zod.array(zod.object({
  "id": zod.union([zod.uuid(),zod.null()]).default(previewUnitListBodyUnitsItemIdDefault),
  "block": zod.string().max(previewUnitListBodyUnitsItemBlockMax).default(previewUnitListBodyUnitsItemBlockDefault),
  "number": zod.string().min(previewUnitListBodyUnitsItemNumberMin).max(previewUnitListBodyUnitsItemNumberMax),
  "fraction": zod.union([zod.string().max(previewUnitListBodyUnitsItemFractionOneMax),zod.null()]).default(previewUnitListBodyUnitsItemFractionDefault)
}).describe('`fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares.')).min(previewUnitListBodyUnitsMin).max(previewUnitListBodyUnitsMax)
})


/**
 * Read units from a CSV or XLSX file. Nothing is stored.
 */
export const PreviewUnitFileBody = zod.object({
  "file": zod.instanceof(Blob)
})


export const previewPastedUnitsBodyTextMin = 1;



export const PreviewPastedUnitsBody = zod.object({
  "text": zod.string().min(previewPastedUnitsBodyTextMin)
})
