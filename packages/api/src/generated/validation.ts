import * as zod from 'zod';

export const updateAmenityBodyNameMin = 1;
export const updateAmenityBodyNameMax = 120;

export const updateAmenityBodyKindDefault = `other`;
export const updateAmenityBodyLocationDefault = ``;
export const updateAmenityBodyLocationMax = 120;

export const updateAmenityBodyPhotoIdDefault = null;
export const updateAmenityBodySlotMinutesMin = 15;
export const updateAmenityBodySlotMinutesMax = 1440;

export const updateAmenityBodyOpenFromRegExp = new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$');
export const updateAmenityBodyOpenToRegExp = new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$');
export const updateAmenityBodyCapacityDefault = 1;
export const updateAmenityBodyCapacityMin = 1;
export const updateAmenityBodyCapacityMax = 1000;

export const updateAmenityBodyFeeCentsDefault = 0;
export const updateAmenityBodyFeeCentsMin = 0;
export const updateAmenityBodyFeeCentsMax = 99999999999;

export const updateAmenityBodyNeedsApprovalDefault = false;
export const updateAmenityBodyAdvanceDaysMaxDefault = 30;
export const updateAmenityBodyAdvanceDaysMaxMin = 0;
export const updateAmenityBodyAdvanceDaysMaxMax = 3650;

export const updateAmenityBodyRulesDefault = ``;
export const updateAmenityBodyRulesMax = 4000;



export const UpdateAmenityBody = zod.object({
  "name": zod.string().min(updateAmenityBodyNameMin).max(updateAmenityBodyNameMax),
  "kind": zod.enum(['barbecue', 'party_room', 'pool', 'gym', 'court', 'coworking', 'laundry', 'other']).default(updateAmenityBodyKindDefault),
  "location": zod.string().max(updateAmenityBodyLocationMax).default(updateAmenityBodyLocationDefault),
  "photoId": zod.union([zod.uuid(),zod.null()]).default(updateAmenityBodyPhotoIdDefault),
  "slotMinutes": zod.int().min(updateAmenityBodySlotMinutesMin).max(updateAmenityBodySlotMinutesMax),
  "openFrom": zod.string().regex(updateAmenityBodyOpenFromRegExp),
  "openTo": zod.string().regex(updateAmenityBodyOpenToRegExp),
  "capacity": zod.int().min(updateAmenityBodyCapacityMin).max(updateAmenityBodyCapacityMax).default(updateAmenityBodyCapacityDefault),
  "feeCents": zod.int().min(updateAmenityBodyFeeCentsMin).max(updateAmenityBodyFeeCentsMax).default(updateAmenityBodyFeeCentsDefault),
  "needsApproval": zod.boolean().default(updateAmenityBodyNeedsApprovalDefault),
  "advanceDaysMax": zod.int().min(updateAmenityBodyAdvanceDaysMaxMin).max(updateAmenityBodyAdvanceDaysMaxMax).default(updateAmenityBodyAdvanceDaysMaxDefault),
  "rules": zod.string().max(updateAmenityBodyRulesMax).default(updateAmenityBodyRulesDefault)
})


export const createAmenityBlockBodyReasonMin = 1;
export const createAmenityBlockBodyReasonMax = 120;



export const CreateAmenityBlockBody = zod.object({
  "start": zod.iso.datetime({"offset":true}),
  "end": zod.iso.datetime({"offset":true}),
  "reason": zod.string().min(createAmenityBlockBodyReasonMin).max(createAmenityBlockBodyReasonMax)
})


export const createBookingBodyUnitIdDefault = null;
export const createBookingBodyExpectedFeeCentsOneMin = 0;
export const createBookingBodyExpectedFeeCentsOneMax = 99999999999;

export const createBookingBodyExpectedFeeCentsDefault = null;

export const CreateBookingBody = zod.object({
  "start": zod.iso.datetime({"offset":true}),
  "unitId": zod.union([zod.uuid(),zod.null()]).default(createBookingBodyUnitIdDefault),
  "expectedFeeCents": zod.union([zod.int().min(createBookingBodyExpectedFeeCentsOneMin).max(createBookingBodyExpectedFeeCentsOneMax),zod.null()]).default(createBookingBodyExpectedFeeCentsDefault)
})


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


export const cancelBookingBodyNoteOneMin = 1;
export const cancelBookingBodyNoteOneMax = 1000;

export const cancelBookingBodyNoteDefault = null;
export const cancelBookingBodyOnlyIfFreeDefault = false;

export const CancelBookingBody = zod.object({
  "note": zod.union([zod.string().min(cancelBookingBodyNoteOneMin).max(cancelBookingBodyNoteOneMax),zod.null()]).default(cancelBookingBodyNoteDefault),
  "onlyIfFree": zod.boolean().default(cancelBookingBodyOnlyIfFreeDefault)
})


export const rejectBookingBodyNoteOneMin = 1;
export const rejectBookingBodyNoteOneMax = 1000;

export const rejectBookingBodyNoteDefault = null;

export const RejectBookingBody = zod.object({
  "note": zod.union([zod.string().min(rejectBookingBodyNoteOneMin).max(rejectBookingBodyNoteOneMax),zod.null()]).default(rejectBookingBodyNoteDefault)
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


export const settleChargeBodyLateFeeCentsDefault = 0;
export const settleChargeBodyLateFeeCentsMin = 0;
export const settleChargeBodyLateFeeCentsMax = 99999999999;

export const settleChargeBodyNoteOneMin = 1;
export const settleChargeBodyNoteOneMax = 1000;

export const settleChargeBodyNoteDefault = null;

export const SettleChargeBody = zod.object({
  "lateFeeCents": zod.int().min(settleChargeBodyLateFeeCentsMin).max(settleChargeBodyLateFeeCentsMax).default(settleChargeBodyLateFeeCentsDefault),
  "proofId": zod.uuid(),
  "note": zod.union([zod.string().min(settleChargeBodyNoteOneMin).max(settleChargeBodyNoteOneMax),zod.null()]).default(settleChargeBodyNoteDefault)
}).describe('`lateFeeCents` is the fine and interest that were received on top of the charge.')


export const waiveLateFeeBodyNoteMin = 1;
export const waiveLateFeeBodyNoteMax = 1000;



export const WaiveLateFeeBody = zod.object({
  "note": zod.string().min(waiveLateFeeBodyNoteMin).max(waiveLateFeeBodyNoteMax)
})


export const createCompanyBodyNameMin = 1;
export const createCompanyBodyNameMax = 120;

export const createCompanyBodyTaxIdMin = 1;
export const createCompanyBodyTaxIdMax = 30;



export const CreateCompanyBody = zod.object({
  "name": zod.string().min(createCompanyBodyNameMin).max(createCompanyBodyNameMax),
  "taxId": zod.string().min(createCompanyBodyTaxIdMin).max(createCompanyBodyTaxIdMax)
}).describe('`taxId` is a numeric or alphanumeric CNPJ, with or without punctuation.')


export const createCompanyCondoBodyUnitsItemIdDefault = null;
export const createCompanyCondoBodyUnitsItemBlockDefault = ``;
export const createCompanyCondoBodyUnitsItemBlockMax = 40;

export const createCompanyCondoBodyUnitsItemNumberMin = 1;
export const createCompanyCondoBodyUnitsItemNumberMax = 40;

export const createCompanyCondoBodyUnitsItemFractionOneMax = 40;

export const createCompanyCondoBodyUnitsItemFractionDefault = null;
export const createCompanyCondoBodyUnitsMin = 1;
export const createCompanyCondoBodyUnitsMax = 5000;

export const createCompanyCondoBodyNameMin = 1;
export const createCompanyCondoBodyNameMax = 120;

export const createCompanyCondoBodyCityMin = 1;
export const createCompanyCondoBodyCityMax = 120;

export const createCompanyCondoBodyTimeZoneDefault = null;

export const CreateCompanyCondoBody = zod.object({
  "units": zod.array(zod.object({
  "id": zod.union([zod.uuid(),zod.null()]).default(createCompanyCondoBodyUnitsItemIdDefault),
  "block": zod.string().max(createCompanyCondoBodyUnitsItemBlockMax).default(createCompanyCondoBodyUnitsItemBlockDefault),
  "number": zod.string().min(createCompanyCondoBodyUnitsItemNumberMin).max(createCompanyCondoBodyUnitsItemNumberMax),
  "fraction": zod.union([zod.string().max(createCompanyCondoBodyUnitsItemFractionOneMax),zod.null()]).default(createCompanyCondoBodyUnitsItemFractionDefault)
}).describe('`fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares.')).min(createCompanyCondoBodyUnitsMin).max(createCompanyCondoBodyUnitsMax),
  "name": zod.string().min(createCompanyCondoBodyNameMin).max(createCompanyCondoBodyNameMax),
  "city": zod.string().min(createCompanyCondoBodyCityMin).max(createCompanyCondoBodyCityMax),
  "state": zod.enum(['AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA', 'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO']),
  "timeZone": zod.union([zod.enum(['America/Noronha', 'America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco']).describe('One IANA zone for each of Brazil\'s four offsets.'),zod.null()]).default(createCompanyCondoBodyTimeZoneDefault)
})


/**
 * Issue each run in its own transaction. Repeating the request bills no one twice.
 */
export const issueBulkFeesBodyRunsItemReferenceMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const issueBulkFeesBodyRunsItemTotalCentsMin = 1;
export const issueBulkFeesBodyRunsItemTotalCentsMax = 99999999999;

export const issueBulkFeesBodyRunsItemReserveCentsDefault = 0;
export const issueBulkFeesBodyRunsItemReserveCentsMin = 0;
export const issueBulkFeesBodyRunsItemReserveCentsMax = 99999999999;

export const issueBulkFeesBodyRunsMin = 1;
export const issueBulkFeesBodyRunsMax = 100;



export const IssueBulkFeesBody = zod.object({
  "runs": zod.array(zod.object({
  "referenceMonth": zod.string().regex(issueBulkFeesBodyRunsItemReferenceMonthRegExp),
  "dueDate": zod.iso.date(),
  "totalCents": zod.int().min(issueBulkFeesBodyRunsItemTotalCentsMin).max(issueBulkFeesBodyRunsItemTotalCentsMax),
  "reserveCents": zod.int().min(issueBulkFeesBodyRunsItemReserveCentsMin).max(issueBulkFeesBodyRunsItemReserveCentsMax).default(issueBulkFeesBodyRunsItemReserveCentsDefault),
  "condoId": zod.uuid()
})).min(issueBulkFeesBodyRunsMin).max(issueBulkFeesBodyRunsMax)
})


export const previewBulkFeesBodyRunsItemReferenceMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const previewBulkFeesBodyRunsItemTotalCentsMin = 1;
export const previewBulkFeesBodyRunsItemTotalCentsMax = 99999999999;

export const previewBulkFeesBodyRunsItemReserveCentsDefault = 0;
export const previewBulkFeesBodyRunsItemReserveCentsMin = 0;
export const previewBulkFeesBodyRunsItemReserveCentsMax = 99999999999;

export const previewBulkFeesBodyRunsMin = 1;
export const previewBulkFeesBodyRunsMax = 100;



export const PreviewBulkFeesBody = zod.object({
  "runs": zod.array(zod.object({
  "referenceMonth": zod.string().regex(previewBulkFeesBodyRunsItemReferenceMonthRegExp),
  "dueDate": zod.iso.date(),
  "totalCents": zod.int().min(previewBulkFeesBodyRunsItemTotalCentsMin).max(previewBulkFeesBodyRunsItemTotalCentsMax),
  "reserveCents": zod.int().min(previewBulkFeesBodyRunsItemReserveCentsMin).max(previewBulkFeesBodyRunsItemReserveCentsMax).default(previewBulkFeesBodyRunsItemReserveCentsDefault),
  "condoId": zod.uuid()
})).min(previewBulkFeesBodyRunsMin).max(previewBulkFeesBodyRunsMax)
})


export const InviteStaffBody = zod.object({
  "email": zod.email()
})


/**
 * Ask a condo's managers to link it. Nothing is shared until one of them approves.
 */
export const requestLinkBodyInviteCodeMin = 1;
export const requestLinkBodyInviteCodeMax = 40;



export const RequestLinkBody = zod.object({
  "inviteCode": zod.string().min(requestLinkBodyInviteCodeMin).max(requestLinkBodyInviteCodeMax)
})


/**
 * Publish each condo's report in its own transaction. The request is safe to repeat.
 */
export const publishBulkReportsBodyMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const publishBulkReportsBodyNoteDefault = ``;
export const publishBulkReportsBodyNoteMax = 1000;

export const publishBulkReportsBodyCondoIdsMin = 1;
export const publishBulkReportsBodyCondoIdsMax = 100;



export const PublishBulkReportsBody = zod.object({
  "month": zod.string().regex(publishBulkReportsBodyMonthRegExp),
  "note": zod.string().max(publishBulkReportsBodyNoteMax).default(publishBulkReportsBodyNoteDefault),
  "condoIds": zod.array(zod.uuid()).min(publishBulkReportsBodyCondoIdsMin).max(publishBulkReportsBodyCondoIdsMax)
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


export const createAmenityBodyNameMin = 1;
export const createAmenityBodyNameMax = 120;

export const createAmenityBodyKindDefault = `other`;
export const createAmenityBodyLocationDefault = ``;
export const createAmenityBodyLocationMax = 120;

export const createAmenityBodyPhotoIdDefault = null;
export const createAmenityBodySlotMinutesMin = 15;
export const createAmenityBodySlotMinutesMax = 1440;

export const createAmenityBodyOpenFromRegExp = new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$');
export const createAmenityBodyOpenToRegExp = new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$');
export const createAmenityBodyCapacityDefault = 1;
export const createAmenityBodyCapacityMin = 1;
export const createAmenityBodyCapacityMax = 1000;

export const createAmenityBodyFeeCentsDefault = 0;
export const createAmenityBodyFeeCentsMin = 0;
export const createAmenityBodyFeeCentsMax = 99999999999;

export const createAmenityBodyNeedsApprovalDefault = false;
export const createAmenityBodyAdvanceDaysMaxDefault = 30;
export const createAmenityBodyAdvanceDaysMaxMin = 0;
export const createAmenityBodyAdvanceDaysMaxMax = 3650;

export const createAmenityBodyRulesDefault = ``;
export const createAmenityBodyRulesMax = 4000;



export const CreateAmenityBody = zod.object({
  "name": zod.string().min(createAmenityBodyNameMin).max(createAmenityBodyNameMax),
  "kind": zod.enum(['barbecue', 'party_room', 'pool', 'gym', 'court', 'coworking', 'laundry', 'other']).default(createAmenityBodyKindDefault),
  "location": zod.string().max(createAmenityBodyLocationMax).default(createAmenityBodyLocationDefault),
  "photoId": zod.union([zod.uuid(),zod.null()]).default(createAmenityBodyPhotoIdDefault),
  "slotMinutes": zod.int().min(createAmenityBodySlotMinutesMin).max(createAmenityBodySlotMinutesMax),
  "openFrom": zod.string().regex(createAmenityBodyOpenFromRegExp),
  "openTo": zod.string().regex(createAmenityBodyOpenToRegExp),
  "capacity": zod.int().min(createAmenityBodyCapacityMin).max(createAmenityBodyCapacityMax).default(createAmenityBodyCapacityDefault),
  "feeCents": zod.int().min(createAmenityBodyFeeCentsMin).max(createAmenityBodyFeeCentsMax).default(createAmenityBodyFeeCentsDefault),
  "needsApproval": zod.boolean().default(createAmenityBodyNeedsApprovalDefault),
  "advanceDaysMax": zod.int().min(createAmenityBodyAdvanceDaysMaxMin).max(createAmenityBodyAdvanceDaysMaxMax).default(createAmenityBodyAdvanceDaysMaxDefault),
  "rules": zod.string().max(createAmenityBodyRulesMax).default(createAmenityBodyRulesDefault)
})


export const saveBudgetBodyYearMin = 1990;
export const saveBudgetBodyYearMax = 2100;

export const saveBudgetBodyEntriesItemAmountCentsMin = 0;
export const saveBudgetBodyEntriesItemAmountCentsMax = 99999999999;

export const saveBudgetBodyEntriesMax = 14;



export const SaveBudgetBody = zod.object({
  "year": zod.int().min(saveBudgetBodyYearMin).max(saveBudgetBodyYearMax),
  "entries": zod.array(zod.object({
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "amountCents": zod.int().min(saveBudgetBodyEntriesItemAmountCentsMin).max(saveBudgetBodyEntriesItemAmountCentsMax)
})).max(saveBudgetBodyEntriesMax)
})


export const chargeUnitBodyDescriptionMin = 1;
export const chargeUnitBodyDescriptionMax = 120;

export const chargeUnitBodyAmountCentsMin = 1;
export const chargeUnitBodyAmountCentsMax = 99999999999;

export const chargeUnitBodyIsOwnerOnlyDefault = false;

export const ChargeUnitBody = zod.object({
  "unitId": zod.uuid(),
  "description": zod.string().min(chargeUnitBodyDescriptionMin).max(chargeUnitBodyDescriptionMax),
  "amountCents": zod.int().min(chargeUnitBodyAmountCentsMin).max(chargeUnitBodyAmountCentsMax),
  "dueDate": zod.iso.date(),
  "isOwnerOnly": zod.boolean().default(chargeUnitBodyIsOwnerOnlyDefault)
})


export const createContractBodyTitleMin = 1;
export const createContractBodyTitleMax = 120;

export const createContractBodySupplierMin = 1;
export const createContractBodySupplierMax = 120;

export const createContractBodyMonthlyCentsMin = 1;
export const createContractBodyMonthlyCentsMax = 99999999999;



export const CreateContractBody = zod.object({
  "title": zod.string().min(createContractBodyTitleMin).max(createContractBodyTitleMax),
  "supplier": zod.string().min(createContractBodySupplierMin).max(createContractBodySupplierMax),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "monthlyCents": zod.int().min(createContractBodyMonthlyCentsMin).max(createContractBodyMonthlyCentsMax),
  "renewsOn": zod.iso.date()
})


export const SetComparisonConsentBody = zod.object({
  "isOptedIn": zod.boolean()
})


export const ImportDebtsBody = zod.object({
  "importId": zod.uuid()
})


export const PreviewDebtFileBody = zod.object({
  "file": zod.instanceof(Blob)
})


export const applyExpenseImportBodyCorrectionsMax = 20000;

export const applyExpenseImportBodySkippedIndexesMax = 20000;



export const ApplyExpenseImportBody = zod.object({
  "importId": zod.uuid(),
  "corrections": zod.array(zod.object({
  "index": zod.int(),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other'])
})).max(applyExpenseImportBodyCorrectionsMax).optional(),
  "skippedIndexes": zod.array(zod.int()).max(applyExpenseImportBodySkippedIndexesMax).optional()
})


export const PreviewExpenseImportBody = zod.object({
  "file": zod.instanceof(Blob)
})


export const recordExpenseBodyDescriptionMin = 1;
export const recordExpenseBodyDescriptionMax = 200;

export const recordExpenseBodyAmountCentsMin = 1;
export const recordExpenseBodyAmountCentsMax = 99999999999;

export const recordExpenseBodySupplierDefault = ``;
export const recordExpenseBodySupplierMax = 120;

export const recordExpenseBodyFundDefault = `ordinary`;
export const recordExpenseBodyConsumptionOneMin = 1;
export const recordExpenseBodyConsumptionOneMax = 999999999;

export const recordExpenseBodyConsumptionDefault = null;
export const recordExpenseBodyReceiptRestrictionOneMin = 1;
export const recordExpenseBodyReceiptRestrictionOneMax = 120;

export const recordExpenseBodyReceiptRestrictionDefault = null;
export const recordExpenseBodyReceiptFileIdsMax = 4;

export const recordExpenseBodyIsRecurringDefault = false;

export const RecordExpenseBody = zod.object({
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "description": zod.string().min(recordExpenseBodyDescriptionMin).max(recordExpenseBodyDescriptionMax),
  "amountCents": zod.int().min(recordExpenseBodyAmountCentsMin).max(recordExpenseBodyAmountCentsMax),
  "date": zod.iso.date(),
  "supplier": zod.string().max(recordExpenseBodySupplierMax).default(recordExpenseBodySupplierDefault),
  "fund": zod.enum(['ordinary', 'reserve']).default(recordExpenseBodyFundDefault),
  "consumption": zod.union([zod.int().min(recordExpenseBodyConsumptionOneMin).max(recordExpenseBodyConsumptionOneMax),zod.null()]).default(recordExpenseBodyConsumptionDefault),
  "receiptRestriction": zod.union([zod.string().min(recordExpenseBodyReceiptRestrictionOneMin).max(recordExpenseBodyReceiptRestrictionOneMax),zod.null()]).default(recordExpenseBodyReceiptRestrictionDefault),
  "receiptFileIds": zod.array(zod.uuid()).max(recordExpenseBodyReceiptFileIdsMax).optional(),
  "isRecurring": zod.boolean().default(recordExpenseBodyIsRecurringDefault)
}).describe('`consumption` is in m³ or kWh. `receiptRestriction` hides the receipts from residents.')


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


export const openGroupPurchaseBodyTitleMin = 1;
export const openGroupPurchaseBodyTitleMax = 120;

export const openGroupPurchaseBodyDescriptionDefault = ``;
export const openGroupPurchaseBodyDescriptionMax = 2000;

export const openGroupPurchaseBodyUnitLabelDefault = ``;
export const openGroupPurchaseBodyUnitLabelMax = 24;

export const openGroupPurchaseBodySupplierDefault = ``;
export const openGroupPurchaseBodySupplierMax = 120;

export const openGroupPurchaseBodyUnitPriceCentsMin = 1;
export const openGroupPurchaseBodyUnitPriceCentsMax = 100000000;

export const openGroupPurchaseBodyMinQtyMin = 1;
export const openGroupPurchaseBodyMinQtyMax = 100000;

export const openGroupPurchaseBodyTiersItemMinQtyMin = 1;
export const openGroupPurchaseBodyTiersItemMinQtyMax = 100000;

export const openGroupPurchaseBodyTiersItemUnitPriceCentsMin = 1;
export const openGroupPurchaseBodyTiersItemUnitPriceCentsMax = 100000000;

export const openGroupPurchaseBodyTiersDefault = [];
export const openGroupPurchaseBodyTiersMax = 5;

export const openGroupPurchaseBodyPhotoIdsDefault = [];
export const openGroupPurchaseBodyPhotoIdsMax = 4;

export const openGroupPurchaseBodyShopPriceCentsOneMin = 1;
export const openGroupPurchaseBodyShopPriceCentsOneMax = 100000000;

export const openGroupPurchaseBodyShopPriceCentsDefault = null;
export const openGroupPurchaseBodyMaxQtyOneMin = 1;
export const openGroupPurchaseBodyMaxQtyOneMax = 100000;

export const openGroupPurchaseBodyMaxQtyDefault = null;
export const openGroupPurchaseBodyMaxQtyPerPersonOneMin = 1;
export const openGroupPurchaseBodyMaxQtyPerPersonOneMax = 100000;

export const openGroupPurchaseBodyMaxQtyPerPersonDefault = null;
export const openGroupPurchaseBodyDeliveryDetailsDefault = ``;
export const openGroupPurchaseBodyDeliveryDetailsMax = 2000;

export const openGroupPurchaseBodyProposalIdDefault = null;
export const openGroupPurchaseBodyTemplateIdDefault = null;

export const OpenGroupPurchaseBody = zod.object({
  "title": zod.string().min(openGroupPurchaseBodyTitleMin).max(openGroupPurchaseBodyTitleMax),
  "description": zod.string().max(openGroupPurchaseBodyDescriptionMax).default(openGroupPurchaseBodyDescriptionDefault),
  "unitLabel": zod.string().max(openGroupPurchaseBodyUnitLabelMax).default(openGroupPurchaseBodyUnitLabelDefault),
  "supplier": zod.string().max(openGroupPurchaseBodySupplierMax).default(openGroupPurchaseBodySupplierDefault),
  "unitPriceCents": zod.int().min(openGroupPurchaseBodyUnitPriceCentsMin).max(openGroupPurchaseBodyUnitPriceCentsMax),
  "minQty": zod.int().min(openGroupPurchaseBodyMinQtyMin).max(openGroupPurchaseBodyMinQtyMax),
  "tiers": zod.array(zod.object({
  "minQty": zod.int().min(openGroupPurchaseBodyTiersItemMinQtyMin).max(openGroupPurchaseBodyTiersItemMinQtyMax),
  "unitPriceCents": zod.int().min(openGroupPurchaseBodyTiersItemUnitPriceCentsMin).max(openGroupPurchaseBodyTiersItemUnitPriceCentsMax)
})).max(openGroupPurchaseBodyTiersMax).default(openGroupPurchaseBodyTiersDefault),
  "deadline": zod.iso.datetime({"offset":true}),
  "photoIds": zod.array(zod.uuid()).max(openGroupPurchaseBodyPhotoIdsMax).default(openGroupPurchaseBodyPhotoIdsDefault),
  "shopPriceCents": zod.union([zod.int().min(openGroupPurchaseBodyShopPriceCentsOneMin).max(openGroupPurchaseBodyShopPriceCentsOneMax),zod.null()]).default(openGroupPurchaseBodyShopPriceCentsDefault),
  "maxQty": zod.union([zod.int().min(openGroupPurchaseBodyMaxQtyOneMin).max(openGroupPurchaseBodyMaxQtyOneMax),zod.null()]).default(openGroupPurchaseBodyMaxQtyDefault),
  "maxQtyPerPerson": zod.union([zod.int().min(openGroupPurchaseBodyMaxQtyPerPersonOneMin).max(openGroupPurchaseBodyMaxQtyPerPersonOneMax),zod.null()]).default(openGroupPurchaseBodyMaxQtyPerPersonDefault),
  "deliveryDetails": zod.string().max(openGroupPurchaseBodyDeliveryDetailsMax).default(openGroupPurchaseBodyDeliveryDetailsDefault),
  "proposalId": zod.union([zod.uuid(),zod.null()]).default(openGroupPurchaseBodyProposalIdDefault),
  "templateId": zod.union([zod.uuid(),zod.null()]).default(openGroupPurchaseBodyTemplateIdDefault)
})


export const startInitiativeBodyTitleMin = 1;
export const startInitiativeBodyTitleMax = 120;

export const startInitiativeBodyBaselineCentsMin = 1;
export const startInitiativeBodyBaselineCentsMax = 99999999999;

export const startInitiativeBodyFirstMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const startInitiativeBodyIdeaIdDefault = null;
export const startInitiativeBodyAlertIdDefault = null;

export const StartInitiativeBody = zod.object({
  "title": zod.string().min(startInitiativeBodyTitleMin).max(startInitiativeBodyTitleMax),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "baselineCents": zod.int().min(startInitiativeBodyBaselineCentsMin).max(startInitiativeBodyBaselineCentsMax),
  "firstMonth": zod.string().regex(startInitiativeBodyFirstMonthRegExp),
  "ideaId": zod.union([zod.uuid(),zod.null()]).default(startInitiativeBodyIdeaIdDefault),
  "alertId": zod.union([zod.uuid(),zod.null()]).default(startInitiativeBodyAlertIdDefault)
}).describe('`ideaId` adopts that idea. `alertId` marks that alert as acted on.')


export const openJointPurchaseBodyTitleMin = 1;
export const openJointPurchaseBodyTitleMax = 120;

export const openJointPurchaseBodyDescriptionDefault = ``;
export const openJointPurchaseBodyDescriptionMax = 2000;

export const openJointPurchaseBodyUnitLabelDefault = ``;
export const openJointPurchaseBodyUnitLabelMax = 24;

export const openJointPurchaseBodySupplierDefault = ``;
export const openJointPurchaseBodySupplierMax = 120;

export const openJointPurchaseBodyUnitPriceCentsMin = 1;
export const openJointPurchaseBodyUnitPriceCentsMax = 100000000;

export const openJointPurchaseBodyMinQtyMin = 1;
export const openJointPurchaseBodyMinQtyMax = 100000;

export const openJointPurchaseBodyTiersItemMinQtyMin = 1;
export const openJointPurchaseBodyTiersItemMinQtyMax = 100000;

export const openJointPurchaseBodyTiersItemUnitPriceCentsMin = 1;
export const openJointPurchaseBodyTiersItemUnitPriceCentsMax = 100000000;

export const openJointPurchaseBodyTiersDefault = [];
export const openJointPurchaseBodyTiersMax = 5;



export const OpenJointPurchaseBody = zod.object({
  "title": zod.string().min(openJointPurchaseBodyTitleMin).max(openJointPurchaseBodyTitleMax),
  "description": zod.string().max(openJointPurchaseBodyDescriptionMax).default(openJointPurchaseBodyDescriptionDefault),
  "unitLabel": zod.string().max(openJointPurchaseBodyUnitLabelMax).default(openJointPurchaseBodyUnitLabelDefault),
  "supplier": zod.string().max(openJointPurchaseBodySupplierMax).default(openJointPurchaseBodySupplierDefault),
  "unitPriceCents": zod.int().min(openJointPurchaseBodyUnitPriceCentsMin).max(openJointPurchaseBodyUnitPriceCentsMax),
  "minQty": zod.int().min(openJointPurchaseBodyMinQtyMin).max(openJointPurchaseBodyMinQtyMax),
  "tiers": zod.array(zod.object({
  "minQty": zod.int().min(openJointPurchaseBodyTiersItemMinQtyMin).max(openJointPurchaseBodyTiersItemMinQtyMax),
  "unitPriceCents": zod.int().min(openJointPurchaseBodyTiersItemUnitPriceCentsMin).max(openJointPurchaseBodyTiersItemUnitPriceCentsMax)
})).max(openJointPurchaseBodyTiersMax).default(openJointPurchaseBodyTiersDefault),
  "deadline": zod.iso.datetime({"offset":true}),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other'])
})


export const cancelJointPurchaseBodyNoteMin = 1;
export const cancelJointPurchaseBodyNoteMax = 1000;



export const CancelJointPurchaseBody = zod.object({
  "note": zod.string().min(cancelJointPurchaseBodyNoteMin).max(cancelJointPurchaseBodyNoteMax)
})


export const setJointCommitmentBodyQtyMin = 1;
export const setJointCommitmentBodyQtyMax = 100000;

export const setJointCommitmentBodyPreviousPriceCentsMin = 1;
export const setJointCommitmentBodyPreviousPriceCentsMax = 100000000;



export const SetJointCommitmentBody = zod.object({
  "qty": zod.int().min(setJointCommitmentBodyQtyMin).max(setJointCommitmentBodyQtyMax),
  "previousPriceCents": zod.int().min(setJointCommitmentBodyPreviousPriceCentsMin).max(setJointCommitmentBodyPreviousPriceCentsMax)
})


/**
 * Book the expense and the saving of the caller's condo.
 */
export const recordJointDeliveryBodyDeliveredQtyMin = 0;
export const recordJointDeliveryBodyDeliveredQtyMax = 100000;



export const RecordJointDeliveryBody = zod.object({
  "deliveredQty": zod.int().min(recordJointDeliveryBodyDeliveredQtyMin).max(recordJointDeliveryBodyDeliveredQtyMax)
})


export const ExtendJointPurchaseBody = zod.object({
  "deadline": zod.iso.datetime({"offset":true})
})


export const joinJointPurchaseBodyCodeMin = 1;
export const joinJointPurchaseBodyCodeMax = 40;



export const JoinJointPurchaseBody = zod.object({
  "code": zod.string().min(joinJointPurchaseBodyCodeMin).max(joinJointPurchaseBodyCodeMax)
})


export const setLateFeeRatesBodyFineRateDefault = 0;
export const setLateFeeRatesBodyFineRateMin = 0;
export const setLateFeeRatesBodyFineRateMax = 200;

export const setLateFeeRatesBodyMonthlyInterestRateDefault = 0;
export const setLateFeeRatesBodyMonthlyInterestRateMin = 0;
export const setLateFeeRatesBodyMonthlyInterestRateMax = 1000;



export const SetLateFeeRatesBody = zod.object({
  "fineRate": zod.int().min(setLateFeeRatesBodyFineRateMin).max(setLateFeeRatesBodyFineRateMax).default(setLateFeeRatesBodyFineRateDefault),
  "monthlyInterestRate": zod.int().min(setLateFeeRatesBodyMonthlyInterestRateMin).max(setLateFeeRatesBodyMonthlyInterestRateMax).default(setLateFeeRatesBodyMonthlyInterestRateDefault)
}).describe('In basis points: 200 is 2%, the legal cap of the fine.')


export const issueLevyBodyTotalCentsMin = 1;
export const issueLevyBodyTotalCentsMax = 99999999999;

export const issueLevyBodyInstallmentCountMin = 1;
export const issueLevyBodyInstallmentCountMax = 36;

export const issueLevyBodyTitleMin = 1;
export const issueLevyBodyTitleMax = 120;



export const IssueLevyBody = zod.object({
  "totalCents": zod.int().min(issueLevyBodyTotalCentsMin).max(issueLevyBodyTotalCentsMax),
  "installmentCount": zod.int().min(issueLevyBodyInstallmentCountMin).max(issueLevyBodyInstallmentCountMax),
  "firstDueDate": zod.iso.date(),
  "title": zod.string().min(issueLevyBodyTitleMin).max(issueLevyBodyTitleMax)
})


export const previewLevyBodyTotalCentsMin = 1;
export const previewLevyBodyTotalCentsMax = 99999999999;

export const previewLevyBodyInstallmentCountMin = 1;
export const previewLevyBodyInstallmentCountMax = 36;

export const previewLevyBodyTitleMin = 1;
export const previewLevyBodyTitleMax = 120;



export const PreviewLevyBody = zod.object({
  "totalCents": zod.int().min(previewLevyBodyTotalCentsMin).max(previewLevyBodyTotalCentsMax),
  "installmentCount": zod.int().min(previewLevyBodyInstallmentCountMin).max(previewLevyBodyInstallmentCountMax),
  "firstDueDate": zod.iso.date(),
  "title": zod.string().min(previewLevyBodyTitleMin).max(previewLevyBodyTitleMax)
})


export const publishMonthlyReportBodyMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');
export const publishMonthlyReportBodyNoteDefault = ``;
export const publishMonthlyReportBodyNoteMax = 1000;



export const PublishMonthlyReportBody = zod.object({
  "month": zod.string().regex(publishMonthlyReportBodyMonthRegExp),
  "note": zod.string().max(publishMonthlyReportBodyNoteMax).default(publishMonthlyReportBodyNoteDefault)
})


export const setOpeningBalancesBodyOrdinaryCentsMin = -99999999999;
export const setOpeningBalancesBodyOrdinaryCentsMax = 99999999999;

export const setOpeningBalancesBodyReserveCentsMin = -99999999999;
export const setOpeningBalancesBodyReserveCentsMax = 99999999999;



export const SetOpeningBalancesBody = zod.object({
  "ordinaryCents": zod.int().min(setOpeningBalancesBodyOrdinaryCentsMin).max(setOpeningBalancesBodyOrdinaryCentsMax),
  "reserveCents": zod.int().min(setOpeningBalancesBodyReserveCentsMin).max(setOpeningBalancesBodyReserveCentsMax)
})


export const recordOtherIncomeBodyDescriptionMin = 1;
export const recordOtherIncomeBodyDescriptionMax = 120;

export const recordOtherIncomeBodyAmountCentsMin = 1;
export const recordOtherIncomeBodyAmountCentsMax = 99999999999;

export const recordOtherIncomeBodyFundDefault = `ordinary`;
export const recordOtherIncomeBodyIsReversalDefault = false;

export const RecordOtherIncomeBody = zod.object({
  "description": zod.string().min(recordOtherIncomeBodyDescriptionMin).max(recordOtherIncomeBodyDescriptionMax),
  "amountCents": zod.int().min(recordOtherIncomeBodyAmountCentsMin).max(recordOtherIncomeBodyAmountCentsMax),
  "receivedOn": zod.iso.date(),
  "fund": zod.enum(['ordinary', 'reserve']).default(recordOtherIncomeBodyFundDefault),
  "isReversal": zod.boolean().default(recordOtherIncomeBodyIsReversalDefault)
}).describe('`isReversal` books the amount as negative, to correct an earlier entry.')


/**
 * Mark the package with this code collected. A repeat is a conflict.
 */
export const redeemPickupCodeBodyCodeMin = 1;
export const redeemPickupCodeBodyCodeMax = 4000;



export const RedeemPickupCodeBody = zod.object({
  "code": zod.string().min(redeemPickupCodeBodyCodeMin).max(redeemPickupCodeBodyCodeMax)
}).describe('`code` is the scanned or typed `pickupToken`.')


export const logPackageBodyCarrierMin = 1;
export const logPackageBodyCarrierMax = 120;

export const logPackageBodyNoteDefault = ``;
export const logPackageBodyNoteMax = 200;

export const logPackageBodyPhotoIdDefault = null;

export const LogPackageBody = zod.object({
  "unitId": zod.uuid(),
  "carrier": zod.string().min(logPackageBodyCarrierMin).max(logPackageBodyCarrierMax),
  "note": zod.string().max(logPackageBodyNoteMax).default(logPackageBodyNoteDefault),
  "photoId": zod.union([zod.uuid(),zod.null()]).default(logPackageBodyPhotoIdDefault)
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


export const SetProviderListingBody = zod.object({
  "status": zod.enum(['listed', 'vetted', 'hidden'])
})


export const proposePurchaseBodyTitleMin = 1;
export const proposePurchaseBodyTitleMax = 120;

export const proposePurchaseBodyDescriptionDefault = ``;
export const proposePurchaseBodyDescriptionMax = 2000;

export const proposePurchaseBodyQtyDefault = 1;
export const proposePurchaseBodyQtyMin = 1;
export const proposePurchaseBodyQtyMax = 100000;



export const ProposePurchaseBody = zod.object({
  "title": zod.string().min(proposePurchaseBodyTitleMin).max(proposePurchaseBodyTitleMax),
  "description": zod.string().max(proposePurchaseBodyDescriptionMax).default(proposePurchaseBodyDescriptionDefault),
  "qty": zod.int().min(proposePurchaseBodyQtyMin).max(proposePurchaseBodyQtyMax).default(proposePurchaseBodyQtyDefault)
})


export const requestQuotesBodyProviderIdsMin = 1;
export const requestQuotesBodyProviderIdsMax = 5;

export const requestQuotesBodyTextMin = 1;
export const requestQuotesBodyTextMax = 2000;

export const requestQuotesBodyPhotoIdsMax = 4;



export const RequestQuotesBody = zod.object({
  "providerIds": zod.array(zod.uuid()).min(requestQuotesBodyProviderIdsMin).max(requestQuotesBodyProviderIdsMax),
  "text": zod.string().min(requestQuotesBodyTextMin).max(requestQuotesBodyTextMax),
  "photoIds": zod.array(zod.uuid()).max(requestQuotesBodyPhotoIdsMax).optional()
})


export const fileRequestBodyTextMin = 1;
export const fileRequestBodyTextMax = 2000;

export const fileRequestBodyLocationMin = 1;
export const fileRequestBodyLocationMax = 120;

export const fileRequestBodyUnitIdDefault = null;
export const fileRequestBodyPhotoIdsMax = 4;

export const fileRequestBodyPinOneLatitudeMin = -90;
export const fileRequestBodyPinOneLatitudeMax = 90;

export const fileRequestBodyPinOneLongitudeMin = -180;
export const fileRequestBodyPinOneLongitudeMax = 180;

export const fileRequestBodyPinDefault = null;

export const FileRequestBody = zod.object({
  "category": zod.enum(['plumbing', 'electrical', 'elevator', 'structure', 'cleaning', 'security', 'garden', 'other']),
  "text": zod.string().min(fileRequestBodyTextMin).max(fileRequestBodyTextMax),
  "location": zod.string().min(fileRequestBodyLocationMin).max(fileRequestBodyLocationMax),
  "unitId": zod.union([zod.uuid(),zod.null()]).default(fileRequestBodyUnitIdDefault),
  "photoIds": zod.array(zod.uuid()).max(fileRequestBodyPhotoIdsMax).optional(),
  "pin": zod.union([zod.object({
  "latitude": zod.number().min(fileRequestBodyPinOneLatitudeMin).max(fileRequestBodyPinOneLatitudeMax),
  "longitude": zod.number().min(fileRequestBodyPinOneLongitudeMin).max(fileRequestBodyPinOneLongitudeMax)
}),zod.null()]).default(fileRequestBodyPinDefault)
})


export const proposeSavingIdeaBodyTitleMin = 1;
export const proposeSavingIdeaBodyTitleMax = 120;

export const proposeSavingIdeaBodyTextDefault = ``;
export const proposeSavingIdeaBodyTextMax = 1000;



export const ProposeSavingIdeaBody = zod.object({
  "title": zod.string().min(proposeSavingIdeaBodyTitleMin).max(proposeSavingIdeaBodyTitleMax),
  "text": zod.string().max(proposeSavingIdeaBodyTextMax).default(proposeSavingIdeaBodyTextDefault),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other'])
})


export const openTenderBodyTitleMin = 1;
export const openTenderBodyTitleMax = 120;

export const openTenderBodyScopeDefault = ``;
export const openTenderBodyScopeMax = 1000;

export const openTenderBodyCurrentMonthlyCentsOneMin = 1;
export const openTenderBodyCurrentMonthlyCentsOneMax = 99999999999;

export const openTenderBodyCurrentMonthlyCentsDefault = null;
export const openTenderBodyContractIdDefault = null;
export const openTenderBodyAlertIdDefault = null;

export const OpenTenderBody = zod.object({
  "title": zod.string().min(openTenderBodyTitleMin).max(openTenderBodyTitleMax),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "scope": zod.string().max(openTenderBodyScopeMax).default(openTenderBodyScopeDefault),
  "currentMonthlyCents": zod.union([zod.int().min(openTenderBodyCurrentMonthlyCentsOneMin).max(openTenderBodyCurrentMonthlyCentsOneMax),zod.null()]).default(openTenderBodyCurrentMonthlyCentsDefault),
  "contractId": zod.union([zod.uuid(),zod.null()]).default(openTenderBodyContractIdDefault),
  "alertId": zod.union([zod.uuid(),zod.null()]).default(openTenderBodyAlertIdDefault)
}).describe('`alertId` marks that alert as acted on, with a link to the comparison.')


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


export const updateContractBodyTitleMin = 1;
export const updateContractBodyTitleMax = 120;

export const updateContractBodySupplierMin = 1;
export const updateContractBodySupplierMax = 120;

export const updateContractBodyMonthlyCentsMin = 1;
export const updateContractBodyMonthlyCentsMax = 99999999999;



export const UpdateContractBody = zod.object({
  "title": zod.string().min(updateContractBodyTitleMin).max(updateContractBodyTitleMax),
  "supplier": zod.string().min(updateContractBodySupplierMin).max(updateContractBodySupplierMax),
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "monthlyCents": zod.int().min(updateContractBodyMonthlyCentsMin).max(updateContractBodyMonthlyCentsMax),
  "renewsOn": zod.iso.date()
})


export const confirmExpenseDraftBodyDescriptionMin = 1;
export const confirmExpenseDraftBodyDescriptionMax = 200;

export const confirmExpenseDraftBodyAmountCentsMin = 1;
export const confirmExpenseDraftBodyAmountCentsMax = 99999999999;

export const confirmExpenseDraftBodySupplierDefault = ``;
export const confirmExpenseDraftBodySupplierMax = 120;

export const confirmExpenseDraftBodyFundDefault = `ordinary`;
export const confirmExpenseDraftBodyConsumptionOneMin = 1;
export const confirmExpenseDraftBodyConsumptionOneMax = 999999999;

export const confirmExpenseDraftBodyConsumptionDefault = null;
export const confirmExpenseDraftBodyReceiptRestrictionOneMin = 1;
export const confirmExpenseDraftBodyReceiptRestrictionOneMax = 120;

export const confirmExpenseDraftBodyReceiptRestrictionDefault = null;
export const confirmExpenseDraftBodyReceiptFileIdsMax = 4;

export const confirmExpenseDraftBodyIsRecurringDefault = false;

export const ConfirmExpenseDraftBody = zod.object({
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "description": zod.string().min(confirmExpenseDraftBodyDescriptionMin).max(confirmExpenseDraftBodyDescriptionMax),
  "amountCents": zod.int().min(confirmExpenseDraftBodyAmountCentsMin).max(confirmExpenseDraftBodyAmountCentsMax),
  "date": zod.iso.date(),
  "supplier": zod.string().max(confirmExpenseDraftBodySupplierMax).default(confirmExpenseDraftBodySupplierDefault),
  "fund": zod.enum(['ordinary', 'reserve']).default(confirmExpenseDraftBodyFundDefault),
  "consumption": zod.union([zod.int().min(confirmExpenseDraftBodyConsumptionOneMin).max(confirmExpenseDraftBodyConsumptionOneMax),zod.null()]).default(confirmExpenseDraftBodyConsumptionDefault),
  "receiptRestriction": zod.union([zod.string().min(confirmExpenseDraftBodyReceiptRestrictionOneMin).max(confirmExpenseDraftBodyReceiptRestrictionOneMax),zod.null()]).default(confirmExpenseDraftBodyReceiptRestrictionDefault),
  "receiptFileIds": zod.array(zod.uuid()).max(confirmExpenseDraftBodyReceiptFileIdsMax).optional(),
  "isRecurring": zod.boolean().default(confirmExpenseDraftBodyIsRecurringDefault)
}).describe('`consumption` is in m³ or kWh. `receiptRestriction` hides the receipts from residents.')


export const skipExpenseDraftBodyEndsSeriesDefault = false;

export const SkipExpenseDraftBody = zod.object({
  "date": zod.iso.date(),
  "endsSeries": zod.boolean().default(skipExpenseDraftBodyEndsSeriesDefault)
})


export const answerExpenseQuestionBodyNoteMin = 1;
export const answerExpenseQuestionBodyNoteMax = 1000;



export const AnswerExpenseQuestionBody = zod.object({
  "note": zod.string().min(answerExpenseQuestionBodyNoteMin).max(answerExpenseQuestionBodyNoteMax)
})


export const editExpenseBodyDescriptionMin = 1;
export const editExpenseBodyDescriptionMax = 200;

export const editExpenseBodyAmountCentsMin = 1;
export const editExpenseBodyAmountCentsMax = 99999999999;

export const editExpenseBodySupplierDefault = ``;
export const editExpenseBodySupplierMax = 120;

export const editExpenseBodyFundDefault = `ordinary`;
export const editExpenseBodyConsumptionOneMin = 1;
export const editExpenseBodyConsumptionOneMax = 999999999;

export const editExpenseBodyConsumptionDefault = null;
export const editExpenseBodyReceiptRestrictionOneMin = 1;
export const editExpenseBodyReceiptRestrictionOneMax = 120;

export const editExpenseBodyReceiptRestrictionDefault = null;
export const editExpenseBodyReceiptFileIdsMax = 4;

export const editExpenseBodyIsRecurringDefault = false;
export const editExpenseBodyReasonMin = 1;
export const editExpenseBodyReasonMax = 1000;



export const EditExpenseBody = zod.object({
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "description": zod.string().min(editExpenseBodyDescriptionMin).max(editExpenseBodyDescriptionMax),
  "amountCents": zod.int().min(editExpenseBodyAmountCentsMin).max(editExpenseBodyAmountCentsMax),
  "date": zod.iso.date(),
  "supplier": zod.string().max(editExpenseBodySupplierMax).default(editExpenseBodySupplierDefault),
  "fund": zod.enum(['ordinary', 'reserve']).default(editExpenseBodyFundDefault),
  "consumption": zod.union([zod.int().min(editExpenseBodyConsumptionOneMin).max(editExpenseBodyConsumptionOneMax),zod.null()]).default(editExpenseBodyConsumptionDefault),
  "receiptRestriction": zod.union([zod.string().min(editExpenseBodyReceiptRestrictionOneMin).max(editExpenseBodyReceiptRestrictionOneMax),zod.null()]).default(editExpenseBodyReceiptRestrictionDefault),
  "receiptFileIds": zod.array(zod.uuid()).max(editExpenseBodyReceiptFileIdsMax).optional(),
  "isRecurring": zod.boolean().default(editExpenseBodyIsRecurringDefault),
  "reason": zod.string().min(editExpenseBodyReasonMin).max(editExpenseBodyReasonMax)
})


export const askExpenseQuestionBodyNoteMin = 1;
export const askExpenseQuestionBodyNoteMax = 1000;



export const AskExpenseQuestionBody = zod.object({
  "note": zod.string().min(askExpenseQuestionBodyNoteMin).max(askExpenseQuestionBodyNoteMax)
})


export const voidExpenseBodyNoteMin = 1;
export const voidExpenseBodyNoteMax = 1000;



export const VoidExpenseBody = zod.object({
  "note": zod.string().min(voidExpenseBodyNoteMin).max(voidExpenseBodyNoteMax)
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


/**
 * Replace the terms. Once anyone has committed, no price may rise.
 */
export const editGroupPurchaseBodyTitleMin = 1;
export const editGroupPurchaseBodyTitleMax = 120;

export const editGroupPurchaseBodyDescriptionDefault = ``;
export const editGroupPurchaseBodyDescriptionMax = 2000;

export const editGroupPurchaseBodyUnitLabelDefault = ``;
export const editGroupPurchaseBodyUnitLabelMax = 24;

export const editGroupPurchaseBodySupplierDefault = ``;
export const editGroupPurchaseBodySupplierMax = 120;

export const editGroupPurchaseBodyUnitPriceCentsMin = 1;
export const editGroupPurchaseBodyUnitPriceCentsMax = 100000000;

export const editGroupPurchaseBodyMinQtyMin = 1;
export const editGroupPurchaseBodyMinQtyMax = 100000;

export const editGroupPurchaseBodyTiersItemMinQtyMin = 1;
export const editGroupPurchaseBodyTiersItemMinQtyMax = 100000;

export const editGroupPurchaseBodyTiersItemUnitPriceCentsMin = 1;
export const editGroupPurchaseBodyTiersItemUnitPriceCentsMax = 100000000;

export const editGroupPurchaseBodyTiersDefault = [];
export const editGroupPurchaseBodyTiersMax = 5;

export const editGroupPurchaseBodyPhotoIdsDefault = [];
export const editGroupPurchaseBodyPhotoIdsMax = 4;

export const editGroupPurchaseBodyShopPriceCentsOneMin = 1;
export const editGroupPurchaseBodyShopPriceCentsOneMax = 100000000;

export const editGroupPurchaseBodyShopPriceCentsDefault = null;
export const editGroupPurchaseBodyMaxQtyOneMin = 1;
export const editGroupPurchaseBodyMaxQtyOneMax = 100000;

export const editGroupPurchaseBodyMaxQtyDefault = null;
export const editGroupPurchaseBodyMaxQtyPerPersonOneMin = 1;
export const editGroupPurchaseBodyMaxQtyPerPersonOneMax = 100000;

export const editGroupPurchaseBodyMaxQtyPerPersonDefault = null;
export const editGroupPurchaseBodyDeliveryDetailsDefault = ``;
export const editGroupPurchaseBodyDeliveryDetailsMax = 2000;



export const EditGroupPurchaseBody = zod.object({
  "title": zod.string().min(editGroupPurchaseBodyTitleMin).max(editGroupPurchaseBodyTitleMax),
  "description": zod.string().max(editGroupPurchaseBodyDescriptionMax).default(editGroupPurchaseBodyDescriptionDefault),
  "unitLabel": zod.string().max(editGroupPurchaseBodyUnitLabelMax).default(editGroupPurchaseBodyUnitLabelDefault),
  "supplier": zod.string().max(editGroupPurchaseBodySupplierMax).default(editGroupPurchaseBodySupplierDefault),
  "unitPriceCents": zod.int().min(editGroupPurchaseBodyUnitPriceCentsMin).max(editGroupPurchaseBodyUnitPriceCentsMax),
  "minQty": zod.int().min(editGroupPurchaseBodyMinQtyMin).max(editGroupPurchaseBodyMinQtyMax),
  "tiers": zod.array(zod.object({
  "minQty": zod.int().min(editGroupPurchaseBodyTiersItemMinQtyMin).max(editGroupPurchaseBodyTiersItemMinQtyMax),
  "unitPriceCents": zod.int().min(editGroupPurchaseBodyTiersItemUnitPriceCentsMin).max(editGroupPurchaseBodyTiersItemUnitPriceCentsMax)
})).max(editGroupPurchaseBodyTiersMax).default(editGroupPurchaseBodyTiersDefault),
  "deadline": zod.iso.datetime({"offset":true}),
  "photoIds": zod.array(zod.uuid()).max(editGroupPurchaseBodyPhotoIdsMax).default(editGroupPurchaseBodyPhotoIdsDefault),
  "shopPriceCents": zod.union([zod.int().min(editGroupPurchaseBodyShopPriceCentsOneMin).max(editGroupPurchaseBodyShopPriceCentsOneMax),zod.null()]).default(editGroupPurchaseBodyShopPriceCentsDefault),
  "maxQty": zod.union([zod.int().min(editGroupPurchaseBodyMaxQtyOneMin).max(editGroupPurchaseBodyMaxQtyOneMax),zod.null()]).default(editGroupPurchaseBodyMaxQtyDefault),
  "maxQtyPerPerson": zod.union([zod.int().min(editGroupPurchaseBodyMaxQtyPerPersonOneMin).max(editGroupPurchaseBodyMaxQtyPerPersonOneMax),zod.null()]).default(editGroupPurchaseBodyMaxQtyPerPersonDefault),
  "deliveryDetails": zod.string().max(editGroupPurchaseBodyDeliveryDetailsMax).default(editGroupPurchaseBodyDeliveryDetailsDefault)
})


/**
 * Cancel an open or succeeded campaign, refunding what was paid.
 */
export const cancelGroupPurchaseBodyNoteMin = 1;
export const cancelGroupPurchaseBodyNoteMax = 1000;



export const CancelGroupPurchaseBody = zod.object({
  "note": zod.string().min(cancelGroupPurchaseBodyNoteMin).max(cancelGroupPurchaseBodyNoteMax)
})


export const setCommitmentBodyQtyMin = 1;
export const setCommitmentBodyQtyMax = 100000;



export const SetCommitmentBody = zod.object({
  "qty": zod.int().min(setCommitmentBodyQtyMin).max(setCommitmentBodyQtyMax)
})


/**
 * Refund or reduce the short orders, and log a package for each buyer.
 */
export const recordPurchaseDeliveryBodyShortfallsItemDeliveredQtyMin = 0;
export const recordPurchaseDeliveryBodyShortfallsItemDeliveredQtyMax = 100000;

export const recordPurchaseDeliveryBodyShortfallsDefault = [];
export const recordPurchaseDeliveryBodyShortfallsMax = 5000;



export const RecordPurchaseDeliveryBody = zod.object({
  "shortfalls": zod.array(zod.object({
  "orderId": zod.uuid(),
  "deliveredQty": zod.int().min(recordPurchaseDeliveryBodyShortfallsItemDeliveredQtyMin).max(recordPurchaseDeliveryBodyShortfallsItemDeliveredQtyMax)
})).max(recordPurchaseDeliveryBodyShortfallsMax).default(recordPurchaseDeliveryBodyShortfallsDefault)
}).describe('Every order that is absent from `shortfalls` was delivered in full.')


export const ExtendGroupPurchaseBody = zod.object({
  "deadline": zod.iso.datetime({"offset":true})
})


export const askPurchaseQuestionBodyTextMin = 1;
export const askPurchaseQuestionBodyTextMax = 1000;



export const AskPurchaseQuestionBody = zod.object({
  "text": zod.string().min(askPurchaseQuestionBodyTextMin).max(askPurchaseQuestionBodyTextMax)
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


export const saveOwnProviderBodyCategoriesMin = 1;
export const saveOwnProviderBodyCategoriesMax = 12;

export const saveOwnProviderBodyDescriptionMin = 1;
export const saveOwnProviderBodyDescriptionMax = 1000;

export const saveOwnProviderBodyServesCitiesItemNameMin = 1;
export const saveOwnProviderBodyServesCitiesItemNameMax = 120;

export const saveOwnProviderBodyServesCitiesMin = 1;
export const saveOwnProviderBodyServesCitiesMax = 20;

export const saveOwnProviderBodyPhotoIdsMax = 4;



export const SaveOwnProviderBody = zod.object({
  "categories": zod.array(zod.enum(['plumbing', 'electrical', 'painting', 'cleaning', 'renovation', 'locksmith', 'air_conditioning', 'gardening', 'elevators', 'security', 'moving', 'other'])).min(saveOwnProviderBodyCategoriesMin).max(saveOwnProviderBodyCategoriesMax),
  "description": zod.string().min(saveOwnProviderBodyDescriptionMin).max(saveOwnProviderBodyDescriptionMax),
  "servesCities": zod.array(zod.object({
  "name": zod.string().min(saveOwnProviderBodyServesCitiesItemNameMin).max(saveOwnProviderBodyServesCitiesItemNameMax),
  "state": zod.enum(['AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA', 'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO'])
}).describe('Cities in different states may share a name.')).min(saveOwnProviderBodyServesCitiesMin).max(saveOwnProviderBodyServesCitiesMax),
  "photoIds": zod.array(zod.uuid()).max(saveOwnProviderBodyPhotoIdsMax).optional()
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


export const reopenMonthBodyNoteMin = 1;
export const reopenMonthBodyNoteMax = 1000;



export const ReopenMonthBody = zod.object({
  "note": zod.string().min(reopenMonthBodyNoteMin).max(reopenMonthBodyNoteMax)
})


/**
 * Publish one notice in one or more condos, each of which the caller manages.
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


export const setProposalInterestBodyQtyMin = 1;
export const setProposalInterestBodyQtyMax = 100000;



export const SetProposalInterestBody = zod.object({
  "qty": zod.int().min(setProposalInterestBodyQtyMin).max(setProposalInterestBodyQtyMax)
})


export const answerPurchaseQuestionBodyTextMin = 1;
export const answerPurchaseQuestionBodyTextMax = 1000;



export const AnswerPurchaseQuestionBody = zod.object({
  "text": zod.string().min(answerPurchaseQuestionBodyTextMin).max(answerPurchaseQuestionBodyTextMax)
})


/**
 * Accept the offer, and decline the other quotes for the same job.
 */
export const acceptQuoteBodyPriceCentsMin = 1;
export const acceptQuoteBodyPriceCentsMax = 99999999999;



export const AcceptQuoteBody = zod.object({
  "priceCents": zod.int().min(acceptQuoteBodyPriceCentsMin).max(acceptQuoteBodyPriceCentsMax)
}).describe('`priceCents` is the price that the requester saw.')


export const offerQuotePriceBodyPriceCentsMin = 1;
export const offerQuotePriceBodyPriceCentsMax = 99999999999;

export const offerQuotePriceBodyIsMonthlyDefault = false;

export const OfferQuotePriceBody = zod.object({
  "priceCents": zod.int().min(offerQuotePriceBodyPriceCentsMin).max(offerQuotePriceBodyPriceCentsMax),
  "isMonthly": zod.boolean().default(offerQuotePriceBodyIsMonthlyDefault)
})


export const rateQuoteBodyRatingMin = 1;
export const rateQuoteBodyRatingMax = 5;

export const rateQuoteBodyReviewOneMin = 1;
export const rateQuoteBodyReviewOneMax = 1000;

export const rateQuoteBodyReviewDefault = null;

export const RateQuoteBody = zod.object({
  "rating": zod.int().min(rateQuoteBodyRatingMin).max(rateQuoteBodyRatingMax),
  "review": zod.union([zod.string().min(rateQuoteBodyReviewOneMin).max(rateQuoteBodyReviewOneMax),zod.null()]).default(rateQuoteBodyReviewDefault)
})


export const AssignRequestBody = zod.object({
  "assigneeId": zod.union([zod.uuid(),zod.null()])
})


export const addRequestCommentBodyTextMin = 1;
export const addRequestCommentBodyTextMax = 1000;



export const AddRequestCommentBody = zod.object({
  "text": zod.string().min(addRequestCommentBodyTextMin).max(addRequestCommentBodyTextMax)
})


export const recordRequestExpenseBodyDescriptionMin = 1;
export const recordRequestExpenseBodyDescriptionMax = 200;

export const recordRequestExpenseBodyAmountCentsMin = 1;
export const recordRequestExpenseBodyAmountCentsMax = 99999999999;

export const recordRequestExpenseBodySupplierDefault = ``;
export const recordRequestExpenseBodySupplierMax = 120;

export const recordRequestExpenseBodyFundDefault = `ordinary`;
export const recordRequestExpenseBodyConsumptionOneMin = 1;
export const recordRequestExpenseBodyConsumptionOneMax = 999999999;

export const recordRequestExpenseBodyConsumptionDefault = null;
export const recordRequestExpenseBodyReceiptRestrictionOneMin = 1;
export const recordRequestExpenseBodyReceiptRestrictionOneMax = 120;

export const recordRequestExpenseBodyReceiptRestrictionDefault = null;
export const recordRequestExpenseBodyReceiptFileIdsMax = 4;

export const recordRequestExpenseBodyIsRecurringDefault = false;

export const RecordRequestExpenseBody = zod.object({
  "category": zod.enum(['staff', 'water', 'energy', 'gas', 'elevators', 'maintenance', 'cleaning', 'security', 'garden', 'insurance', 'administration', 'taxes', 'works', 'other']),
  "description": zod.string().min(recordRequestExpenseBodyDescriptionMin).max(recordRequestExpenseBodyDescriptionMax),
  "amountCents": zod.int().min(recordRequestExpenseBodyAmountCentsMin).max(recordRequestExpenseBodyAmountCentsMax),
  "date": zod.iso.date(),
  "supplier": zod.string().max(recordRequestExpenseBodySupplierMax).default(recordRequestExpenseBodySupplierDefault),
  "fund": zod.enum(['ordinary', 'reserve']).default(recordRequestExpenseBodyFundDefault),
  "consumption": zod.union([zod.int().min(recordRequestExpenseBodyConsumptionOneMin).max(recordRequestExpenseBodyConsumptionOneMax),zod.null()]).default(recordRequestExpenseBodyConsumptionDefault),
  "receiptRestriction": zod.union([zod.string().min(recordRequestExpenseBodyReceiptRestrictionOneMin).max(recordRequestExpenseBodyReceiptRestrictionOneMax),zod.null()]).default(recordRequestExpenseBodyReceiptRestrictionDefault),
  "receiptFileIds": zod.array(zod.uuid()).max(recordRequestExpenseBodyReceiptFileIdsMax).optional(),
  "isRecurring": zod.boolean().default(recordRequestExpenseBodyIsRecurringDefault)
}).describe('`consumption` is in m³ or kWh. `receiptRestriction` hides the receipts from residents.')


export const changeRequestStatusBodyNoteOneMin = 1;
export const changeRequestStatusBodyNoteOneMax = 1000;

export const changeRequestStatusBodyNoteDefault = null;

export const ChangeRequestStatusBody = zod.object({
  "status": zod.enum(['open', 'in_progress', 'resolved', 'closed']),
  "note": zod.union([zod.string().min(changeRequestStatusBodyNoteOneMin).max(changeRequestStatusBodyNoteOneMax),zod.null()]).default(changeRequestStatusBodyNoteDefault)
})


export const declineSavingIdeaBodyNoteMin = 1;
export const declineSavingIdeaBodyNoteMax = 1000;



export const DeclineSavingIdeaBody = zod.object({
  "note": zod.string().min(declineSavingIdeaBodyNoteMin).max(declineSavingIdeaBodyNoteMax)
})


export const SupportSavingIdeaBody = zod.object({
  "isSupported": zod.boolean()
})


export const resolveSpendingAlertBodyNoteMin = 1;
export const resolveSpendingAlertBodyNoteMax = 1000;



export const ResolveSpendingAlertBody = zod.object({
  "status": zod.enum(['acted', 'dismissed']),
  "note": zod.string().min(resolveSpendingAlertBodyNoteMin).max(resolveSpendingAlertBodyNoteMax)
})


export const awardTenderBodyNoteMin = 1;
export const awardTenderBodyNoteMax = 1000;

export const awardTenderBodyFirstMonthRegExp = new RegExp('^\\d{4}-(0[1-9]|1[0-2])$');


export const AwardTenderBody = zod.object({
  "bidId": zod.uuid(),
  "note": zod.string().min(awardTenderBodyNoteMin).max(awardTenderBodyNoteMax),
  "firstMonth": zod.string().regex(awardTenderBodyFirstMonthRegExp)
})


export const addBidBodySupplierMin = 1;
export const addBidBodySupplierMax = 120;

export const addBidBodyMonthlyCentsDefault = 0;
export const addBidBodyMonthlyCentsMin = 0;
export const addBidBodyMonthlyCentsMax = 99999999999;

export const addBidBodyUpfrontCentsDefault = 0;
export const addBidBodyUpfrontCentsMin = 0;
export const addBidBodyUpfrontCentsMax = 99999999999;

export const addBidBodyNotesDefault = ``;
export const addBidBodyNotesMax = 1000;

export const addBidBodyAttachmentFileIdsMax = 4;



export const AddBidBody = zod.object({
  "supplier": zod.string().min(addBidBodySupplierMin).max(addBidBodySupplierMax),
  "monthlyCents": zod.int().min(addBidBodyMonthlyCentsMin).max(addBidBodyMonthlyCentsMax).default(addBidBodyMonthlyCentsDefault),
  "upfrontCents": zod.int().min(addBidBodyUpfrontCentsMin).max(addBidBodyUpfrontCentsMax).default(addBidBodyUpfrontCentsDefault),
  "notes": zod.string().max(addBidBodyNotesMax).default(addBidBodyNotesDefault),
  "attachmentFileIds": zod.array(zod.uuid()).max(addBidBodyAttachmentFileIdsMax).optional()
})


export const cancelTenderBodyNoteMin = 1;
export const cancelTenderBodyNoteMax = 1000;



export const CancelTenderBody = zod.object({
  "note": zod.string().min(cancelTenderBodyNoteMin).max(cancelTenderBodyNoteMax)
})


export const inviteToTenderBodyProviderIdsMin = 1;
export const inviteToTenderBodyProviderIdsMax = 5;



export const InviteToTenderBody = zod.object({
  "providerIds": zod.array(zod.uuid()).min(inviteToTenderBodyProviderIdsMin).max(inviteToTenderBodyProviderIdsMax)
})


export const VoteOnTenderBody = zod.object({
  "bidId": zod.union([zod.uuid(),zod.null()])
}).describe('A null `bidId` withdraws the vote.')


/**
 * Return the caller's direct thread with `userId`, creating it on first use.
 */
export const OpenDirectThreadBody = zod.object({
  "userId": zod.uuid()
})


export const SetThreadBlockBody = zod.object({
  "isBlocking": zod.boolean()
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


export const makeAgreementBodyTotalCentsMin = 1;
export const makeAgreementBodyTotalCentsMax = 99999999999;

export const makeAgreementBodyInstallmentCountMin = 1;
export const makeAgreementBodyInstallmentCountMax = 36;

export const makeAgreementBodyChargeIdsMin = 1;
export const makeAgreementBodyChargeIdsMax = 500;



export const MakeAgreementBody = zod.object({
  "totalCents": zod.int().min(makeAgreementBodyTotalCentsMin).max(makeAgreementBodyTotalCentsMax),
  "installmentCount": zod.int().min(makeAgreementBodyInstallmentCountMin).max(makeAgreementBodyInstallmentCountMax),
  "firstDueDate": zod.iso.date(),
  "chargeIds": zod.array(zod.uuid()).min(makeAgreementBodyChargeIdsMin).max(makeAgreementBodyChargeIdsMax)
}).describe('Replaces the overdue `chargeIds` of one unit.')


export const MoveOutBody = zod.object({
  "occupancy": zod.enum(['owner', 'tenant'])
})
