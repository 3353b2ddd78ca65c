import {
  useInfiniteQuery,
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseInfiniteQueryResult,
  DefinedUseQueryResult,
  InfiniteData,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import { sendRequest } from '../http';
import type { ErrorType } from '../http';
export type AccountRole = typeof AccountRole[keyof typeof AccountRole];


export const AccountRole = {
  resident: 'resident',
  manager: 'manager',
  company: 'company',
  provider: 'provider',
} as const;

/**
 * Debt that is `minDays` to `maxDays` late; the last band has no `maxDays`.
 */
export interface AgeBand {
  minDays: number;
  maxDays: number | null;
  amountCents: number;
}

export interface AgendaQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  date: string;
}

/**
 * Replaces the overdue `chargeIds` of one unit.
 */
export interface AgreementInput {
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  totalCents: number;
  /**
     * @minimum 1
     * @maximum 36
     */
  installmentCount: number;
  firstDueDate: string;
  /**
     * @minItems 1
     * @maxItems 500
     */
  chargeIds: string[];
}

/**
 * Declared in descending priority.
 */
export type SpendingAlertKind = typeof SpendingAlertKind[keyof typeof SpendingAlertKind];


export const SpendingAlertKind = {
  contract_renewal: 'contract_renewal',
  duplicate_payment: 'duplicate_payment',
  consumption_spike: 'consumption_spike',
  price_creep: 'price_creep',
  above_history: 'above_history',
  over_budget: 'over_budget',
  missing_receipt: 'missing_receipt',
} as const;

export type SpendingAlertStatus = typeof SpendingAlertStatus[keyof typeof SpendingAlertStatus];


export const SpendingAlertStatus = {
  open: 'open',
  acted: 'acted',
  dismissed: 'dismissed',
} as const;

export type ExpenseCategory = typeof ExpenseCategory[keyof typeof ExpenseCategory];


export const ExpenseCategory = {
  staff: 'staff',
  water: 'water',
  energy: 'energy',
  gas: 'gas',
  elevators: 'elevators',
  maintenance: 'maintenance',
  cleaning: 'cleaning',
  security: 'security',
  garden: 'garden',
  insurance: 'insurance',
  administration: 'administration',
  taxes: 'taxes',
  works: 'works',
  other: 'other',
} as const;

export interface AlertPoint {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  value: number;
}

/**
 * Signed URLs of an image. Validates from a bare file id, so lists need no join.
 */
export interface Photo {
  id: string;
  url: string;
  thumbnailUrl: string;
}

/**
 * What other users may see of a user.
 */
export interface Person {
  id: string;
  name: string;
  photo: Photo | null;
}

export type Fund = typeof Fund[keyof typeof Fund];


export const Fund = {
  ordinary: 'ordinary',
  reserve: 'reserve',
} as const;

export interface ExpenseLine {
  id: string;
  category: ExpenseCategory;
  description: string;
  supplier: string;
  amountCents: number;
  date: string;
  fund: Fund;
  receiptCount: number;
  voidedAt: string | null;
}

export interface AlertDetail {
  id: string;
  kind: SpendingAlertKind;
  status: SpendingAlertStatus;
  category: ExpenseCategory | null;
  subject: string;
  day: string;
  observed: number;
  reference: number;
  costCents: number;
  contractId: string | null;
  tenderId: string | null;
  bidCount: number;
  note: string | null;
  history: AlertPoint[];
  resolver: Person | null;
  expenses: ExpenseLine[];
}

/**
 * `observed` and `reference` are cents, except for a consumption spike (m³ or kWh).
 *
 * `costCents` is the amount in question. For missing receipts, `observed` is their count.
 */
export interface AlertLine {
  id: string;
  kind: SpendingAlertKind;
  status: SpendingAlertStatus;
  category: ExpenseCategory | null;
  subject: string;
  day: string;
  observed: number;
  reference: number;
  costCents: number;
  contractId: string | null;
  tenderId: string | null;
  bidCount: number;
  note: string | null;
}

export interface AlertLinePage {
  items: AlertLine[];
  nextCursor: string | null;
}

export interface AlertQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  isOpen?: boolean;
}

export type AlertResolutionStatus = typeof AlertResolutionStatus[keyof typeof AlertResolutionStatus];


export const AlertResolutionStatus = {
  acted: 'acted',
  dismissed: 'dismissed',
} as const;

export interface AlertResolution {
  status: AlertResolutionStatus;
  /**
     * @minLength 1
     * @maxLength 1000
     */
  note: string;
}

export type SlotState = typeof SlotState[keyof typeof SlotState];


export const SlotState = {
  free: 'free',
  taken: 'taken',
  blocked: 'blocked',
  past: 'past',
  too_far: 'too_far',
} as const;

export interface AmenitySlot {
  start: string;
  end: string;
  state: SlotState;
  placesLeft: number;
  isOwn: boolean;
  blockReason: string | null;
}

export interface AvailabilityDay {
  date: string;
  slots: AmenitySlot[];
}

export interface AmenityAvailability {
  days: AvailabilityDay[];
}

export interface AmenityBlockInput {
  start: string;
  end: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  reason: string;
}

export interface AmenityBlockLine {
  id: string;
  start: string;
  end: string;
  reason: string;
}

export interface AmenityBlockLinePage {
  items: AmenityBlockLine[];
  nextCursor: string | null;
}

export type AmenityKind = typeof AmenityKind[keyof typeof AmenityKind];


export const AmenityKind = {
  barbecue: 'barbecue',
  party_room: 'party_room',
  pool: 'pool',
  gym: 'gym',
  court: 'court',
  coworking: 'coworking',
  laundry: 'laundry',
  other: 'other',
} as const;

export interface AmenityDetail {
  id: string;
  name: string;
  kind: AmenityKind;
  location: string;
  photo: Photo | null;
  slotMinutes: number;
  /** @pattern ^([01]\d|2[0-3]):[0-5]\d$ */
  openFrom: string;
  /** @pattern ^([01]\d|2[0-3]):[0-5]\d$ */
  openTo: string;
  capacity: number;
  feeCents: number;
  needsApproval: boolean;
  advanceDaysMax: number;
  rules: string;
  archivedAt: string | null;
}

export interface AmenityInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  name: string;
  kind?: AmenityKind;
  /** @maxLength 120 */
  location?: string;
  photoId?: string | null;
  /**
     * @minimum 15
     * @maximum 1440
     */
  slotMinutes: number;
  /** @pattern ^([01]\d|2[0-3]):[0-5]\d$ */
  openFrom: string;
  /** @pattern ^([01]\d|2[0-3]):[0-5]\d$ */
  openTo: string;
  /**
     * @minimum 1
     * @maximum 1000
     */
  capacity?: number;
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  feeCents?: number;
  needsApproval?: boolean;
  /**
     * @minimum 0
     * @maximum 3650
     */
  advanceDaysMax?: number;
  /** @maxLength 4000 */
  rules?: string;
}

export interface AmenityList {
  items: AmenityDetail[];
  pendingBookingCount: number;
}

/**
 * `suggestedCents` is last year's spending, scaled to 12 months if fewer were recorded.
 */
export interface BudgetLine {
  category: ExpenseCategory;
  amountCents: number;
  spentCents: number;
  suggestedCents: number;
}

/**
 * `monthlyFeeCents` is the building's monthly fee that covers `totalCents`.
 */
export interface AnnualBudget {
  year: number;
  totalCents: number;
  monthlyFeeCents: number;
  lines: BudgetLine[];
}

/**
 * An image or a PDF. `thumbnailUrl` serves a PDF unchanged.
 */
export interface Attachment {
  id: string;
  name: string;
  contentType: string;
  readonly url: string;
  readonly thumbnailUrl: string;
}

export type AuditArea = typeof AuditArea[keyof typeof AuditArea];


export const AuditArea = {
  money: 'money',
  members: 'members',
  settings: 'settings',
} as const;

export interface AuditLine {
  id: string;
  createdAt: string;
  area: AuditArea;
  summary: string;
  actor: Person;
  subject: Person | null;
}

export interface AuditLinePage {
  items: AuditLine[];
  nextCursor: string | null;
}

export interface AuditQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  area?: AuditArea | null;
}

export interface AvailabilityQuery {
  date: string;
  /**
     * @minimum 1
     * @maximum 14
     */
  dayCount?: number;
}

export interface BaselineQuery {
  category: ExpenseCategory;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  firstMonth: string;
}

/**
 * A null `bidId` withdraws the vote.
 */
export interface BidChoice {
  bidId: string | null;
}

export interface BidInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  supplier: string;
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  monthlyCents?: number;
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  upfrontCents?: number;
  /** @maxLength 1000 */
  notes?: string;
  /** @maxItems 4 */
  attachmentFileIds?: string[];
}

export interface BidLine {
  id: string;
  supplier: string;
  monthlyCents: number;
  upfrontCents: number;
  notes: string;
  isAwarded: boolean;
  voteCount: number;
  isOwnVote: boolean;
  attachments: Attachment[];
  /** The cost of the first year. */
  readonly yearlyCents: number;
}

export interface BookingCancellation {
  note?: string | null;
  onlyIfFree?: boolean;
}

export type BookingStatus = typeof BookingStatus[keyof typeof BookingStatus];


export const BookingStatus = {
  pending: 'pending',
  confirmed: 'confirmed',
  rejected: 'rejected',
  cancelled: 'cancelled',
} as const;

export type ChargeStatus = typeof ChargeStatus[keyof typeof ChargeStatus];


export const ChargeStatus = {
  open: 'open',
  paid: 'paid',
  overdue: 'overdue',
  cancelled: 'cancelled',
} as const;

/**
 * Why a booking was rejected or cancelled.
 */
export type BookingEndReason = typeof BookingEndReason[keyof typeof BookingEndReason];


export const BookingEndReason = {
  resident: 'resident',
  manager: 'manager',
  blocked: 'blocked',
  archived: 'archived',
  member_left: 'member_left',
  full: 'full',
  expired: 'expired',
} as const;

export interface BookingDetail {
  id: string;
  status: BookingStatus;
  chargeId: string | null;
  amenityId: string;
  amenityName: string;
  amenityKind: AmenityKind;
  start: string;
  end: string;
  feeCents: number;
  person: Person;
  unitLabel: string | null;
  amenityLocation: string;
  rules: string;
  chargeStatus: ChargeStatus | null;
  endReason: BookingEndReason | null;
  endNote: string | null;
  freeCancellationUntil: string;
  canCancel: boolean;
  isCancellationFree: boolean;
}

export interface BookingImpact {
  bookingCount: number;
}

export interface BookingImpactQuery {
  start?: string | null;
  end?: string | null;
}

export interface BookingInput {
  start: string;
  unitId?: string | null;
  expectedFeeCents?: number | null;
}

export interface BookingLine {
  id: string;
  status: BookingStatus;
  chargeId: string | null;
  amenityId: string;
  amenityName: string;
  amenityKind: AmenityKind;
  start: string;
  end: string;
  feeCents: number;
  person: Person;
  unitLabel: string | null;
}

export interface BookingLinePage {
  items: BookingLine[];
  nextCursor: string | null;
}

export type BookingScope = typeof BookingScope[keyof typeof BookingScope];


export const BookingScope = {
  upcoming: 'upcoming',
  past: 'past',
} as const;

export interface BookingQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  scope?: BookingScope;
}

export interface BookingRejection {
  note?: string | null;
}

export interface BookingState {
  id: string;
  status: BookingStatus;
  chargeId: string | null;
}

export interface BreakdownQuery {
  category: ExpenseCategory;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth: string;
}

export interface BroadcastResult {
  postIds: string[];
}

export interface BudgetEntry {
  category: ExpenseCategory;
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  amountCents: number;
}

export interface BudgetInput {
  /**
     * @minimum 1990
     * @maximum 2100
     */
  year: number;
  /** @maxItems 14 */
  entries: BudgetEntry[];
}

export interface BudgetQuery {
  /**
     * @minimum 1990
     * @maximum 2100
     */
  year: number;
}

export type CampaignStatus = typeof CampaignStatus[keyof typeof CampaignStatus];


export const CampaignStatus = {
  open: 'open',
  succeeded: 'succeeded',
  failed: 'failed',
  delivered: 'delivered',
  cancelled: 'cancelled',
} as const;

/**
 * Emitted as `campaign` when a group or joint purchase changes.
 */
export interface CampaignEvent {
  id: string;
  status: CampaignStatus;
  committedQty: number;
  participantCount: number;
  priceCents: number;
}

export type CancelReason = typeof CancelReason[keyof typeof CancelReason];


export const CancelReason = {
  withdrawn: 'withdrawn',
  settled_outside: 'settled_outside',
  renegotiated: 'renegotiated',
} as const;

export interface Cancellation {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  note: string;
}

export interface SupplierSpending {
  supplier: string;
  amountCents: number;
  expenseCount: number;
}

export interface MeteredMonth {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  consumption: number;
  amountCents: number;
}

export interface CategoryBreakdown {
  suppliers: SupplierSpending[];
  meteredMonths: MeteredMonth[];
}

export interface CategoryCorrection {
  index: number;
  category: ExpenseCategory;
}

export interface CategorySpending {
  category: ExpenseCategory;
  amountCents: number;
  budgetCents: number;
  previousCents: number;
  yearAgoCents: number;
}

export type ChargeKind = typeof ChargeKind[keyof typeof ChargeKind];


export const ChargeKind = {
  fee: 'fee',
  booking: 'booking',
  purchase: 'purchase',
  other: 'other',
} as const;

export interface ChargeLine {
  id: string;
  unitId: string;
  unitLabel: string;
  kind: ChargeKind;
  description: string;
  referenceMonth: string | null;
  amountCents: number;
  dueDate: string;
  status: ChargeStatus;
  paidAt: string | null;
  cancelReason: CancelReason | null;
}

/**
 * What the caller has to pay. `nextCharge` is the unpaid charge that is due first.
 */
export interface ChargeBalance {
  unpaidCents: number;
  overdueCents: number;
  unpaidCount: number;
  nextCharge: ChargeLine | null;
}

export interface LateFee {
  dayCount: number;
  fineCents: number;
  interestCents: number;
}

export type PaymentMethod = typeof PaymentMethod[keyof typeof PaymentMethod];


export const PaymentMethod = {
  card: 'card',
  pix: 'pix',
} as const;

export type PaymentStatus = typeof PaymentStatus[keyof typeof PaymentStatus];


export const PaymentStatus = {
  pending: 'pending',
  succeeded: 'succeeded',
  failed: 'failed',
  returned: 'returned',
} as const;

export type DeclineReason = typeof DeclineReason[keyof typeof DeclineReason];


export const DeclineReason = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'expired_card',
  invalid_card: 'invalid_card',
  declined: 'declined',
} as const;

export interface PaymentAttempt {
  id: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amountCents: number;
  expiresAt: string;
  checkoutUrl: string | null;
  pixPayload: string | null;
  declineReason: DeclineReason | null;
}

/**
 * `payment` is the attempt that paid the charge, or else the caller's latest live one.
 *
 * `lateFee` is what paying today adds; `lateFeeCents` is what was paid.
 */
export interface ChargeDetail {
  id: string;
  unitId: string;
  unitLabel: string;
  kind: ChargeKind;
  description: string;
  referenceMonth: string | null;
  amountCents: number;
  dueDate: string;
  status: ChargeStatus;
  paidAt: string | null;
  cancelReason: CancelReason | null;
  condoId: string;
  reserveCents: number;
  refundedCents: number;
  paymentRef: string | null;
  cancelNote: string | null;
  lateFeeCents: number;
  waiverNote: string | null;
  isOwn: boolean;
  lateFee: LateFee;
  proof: Attachment | null;
  payment: PaymentAttempt | null;
  isOnlinePaymentAvailable: boolean;
}

export interface ChargeLinePage {
  items: ChargeLine[];
  nextCursor: string | null;
}

/**
 * `mine` limits a manager to their own charges. `search` matches the unit.
 */
export interface ChargeQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  mine?: boolean;
  status?: ChargeStatus | null;
  feeRunId?: string | null;
  unitId?: string | null;
}

export type Language = typeof Language[keyof typeof Language];


export const Language = {
  en: 'en',
  pt: 'pt',
} as const;

export interface CodeRequest {
  email: string;
  language?: Language;
}

export interface CodeSent {
  expiresInSeconds: number;
}

export interface CodeVerification {
  email: string;
  /**
     * @minLength 1
     * @maxLength 20
     */
  code: string;
  language?: Language;
}

export interface CommentInput {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  text: string;
}

export interface ComparisonSetting {
  isOptedIn: boolean;
}

export type ComparisonStatus = typeof ComparisonStatus[keyof typeof ComparisonStatus];


export const ComparisonStatus = {
  opted_out: 'opted_out',
  too_little_history: 'too_little_history',
  too_few_peers: 'too_few_peers',
  ready: 'ready',
} as const;

export type State = typeof State[keyof typeof State];


export const State = {
  AC: 'AC',
  AL: 'AL',
  AM: 'AM',
  AP: 'AP',
  BA: 'BA',
  CE: 'CE',
  DF: 'DF',
  ES: 'ES',
  GO: 'GO',
  MA: 'MA',
  MG: 'MG',
  MS: 'MS',
  MT: 'MT',
  PA: 'PA',
  PB: 'PB',
  PE: 'PE',
  PI: 'PI',
  PR: 'PR',
  RJ: 'RJ',
  RN: 'RN',
  RO: 'RO',
  RR: 'RR',
  RS: 'RS',
  SC: 'SC',
  SE: 'SE',
  SP: 'SP',
  TO: 'TO',
} as const;

/**
 * One IANA zone for each of Brazil's four offsets.
 */
export type TimeZone = typeof TimeZone[keyof typeof TimeZone];


export const TimeZone = {
  'America/Noronha': 'America/Noronha',
  'America/Sao_Paulo': 'America/Sao_Paulo',
  'America/Manaus': 'America/Manaus',
  'America/Rio_Branco': 'America/Rio_Branco',
} as const;

/**
 * `inviteCode` is null for members who are not managers.
 */
export interface CondoDetail {
  id: string;
  name: string;
  city: string;
  state: State;
  timeZone: TimeZone;
  currency: string;
  companyId: string | null;
  inviteCode: string | null;
  unitCount: number;
}

/**
 * `fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares.
 */
export interface UnitInput {
  id?: string | null;
  /** @maxLength 40 */
  block?: string;
  /**
     * @minLength 1
     * @maxLength 40
     */
  number: string;
  fraction?: string | null;
}

export interface CondoInput {
  /**
     * @minItems 1
     * @maxItems 5000
     */
  units: UnitInput[];
  /**
     * @minLength 1
     * @maxLength 120
     */
  name: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  city: string;
  state: State;
  timeZone?: TimeZone | null;
}

export interface CondoUpdate {
  /**
     * @minLength 1
     * @maxLength 120
     */
  name: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  city: string;
  state: State;
  timeZone?: TimeZone | null;
}

export interface ContractInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  supplier: string;
  category: ExpenseCategory;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  monthlyCents: number;
  renewsOn: string;
}

export interface ContractLine {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  supplier: string;
  category: ExpenseCategory;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  monthlyCents: number;
  renewsOn: string;
  id: string;
  openTenderId: string | null;
}

export interface ContractLinePage {
  items: ContractLine[];
  nextCursor: string | null;
}

/**
 * Monthly cents per unit. A null `category` is the total.
 */
export interface CostBenchmark {
  category: ExpenseCategory | null;
  ownCents: number;
  lowerQuartileCents: number;
  medianCents: number;
  upperQuartileCents: number;
  peerCount: number;
}

export interface CostComparison {
  status: ComparisonStatus;
  benchmarks: CostBenchmark[];
}

export interface DeadlineInput {
  deadline: string;
}

export interface DebtRow {
  unitId: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  dueDate: string;
}

/**
 * Every row of the preview, including those already imported, which are skipped.
 */
export interface DebtImport {
  /**
     * @minItems 1
     * @maxItems 20000
     */
  debts: DebtRow[];
}

export interface DebtImportResult {
  importedCount: number;
}

export interface DebtPreviewRow {
  unitId: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  dueDate: string;
  unitLabel: string;
  isImported: boolean;
}

export type ProblemCode = typeof ProblemCode[keyof typeof ProblemCode];


export const ProblemCode = {
  missing_columns: 'missing_columns',
  duplicate_column: 'duplicate_column',
  no_rows: 'no_rows',
  missing_value: 'missing_value',
  extra_cells: 'extra_cells',
  too_long: 'too_long',
  invalid_number: 'invalid_number',
  ambiguous_number: 'ambiguous_number',
  not_positive: 'not_positive',
  invalid_date: 'invalid_date',
  duplicate_unit: 'duplicate_unit',
  unknown_unit: 'unknown_unit',
  too_many_units: 'too_many_units',
  fraction_sum: 'fraction_sum',
} as const;

/**
 * `row` is the 1-based row in the file; it is null for a problem of the whole file.
 */
export interface ImportProblem {
  code: ProblemCode;
  message: string;
  row: number | null;
  column: string | null;
  value: string | null;
}

export interface DebtPreview {
  debts: DebtPreviewRow[];
  errors: ImportProblem[];
}

export type DevicePlatform = typeof DevicePlatform[keyof typeof DevicePlatform];


export const DevicePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface DeviceInput {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  pushToken: string;
  platform: DevicePlatform;
}

export interface DirectoryUnit {
  id: string;
  label: string;
  fraction: string;
  ownerNames: string[];
  tenantNames: string[];
  overdueCents: number;
}

export interface DirectoryUnitPage {
  items: DirectoryUnit[];
  nextCursor: string | null;
}

export interface DraftSkip {
  date: string;
  endsSeries?: boolean;
}

export type ErrorBodyFields = {[key: string]: string} | null;

export interface ErrorBody {
  code: string;
  message: string;
  fields?: ErrorBodyFields;
}

export interface ExpenseValues {
  category: ExpenseCategory;
  /**
     * @minLength 1
     * @maxLength 200
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  date: string;
  /** @maxLength 120 */
  supplier: string;
  fund: Fund;
  consumption: number | null;
  receiptRestriction: string | null;
  receiptCount: number;
}

/**
 * `after` is null for a void.
 */
export interface ExpenseRevisionLine {
  id: string;
  createdAt: string;
  author: Person;
  reason: string;
  before: ExpenseValues;
  after: ExpenseValues | null;
}

export interface ExpenseQuestionLine {
  id: string;
  createdAt: string;
  author: Person;
  text: string;
  answer: string | null;
  answerer: Person | null;
}

/**
 * `receipts` is empty for a caller from whom `receiptRestriction` hides them.
 */
export interface ExpenseDetail {
  id: string;
  category: ExpenseCategory;
  description: string;
  supplier: string;
  amountCents: number;
  date: string;
  fund: Fund;
  receiptCount: number;
  voidedAt: string | null;
  createdAt: string;
  author: Person;
  consumption: number | null;
  receiptRestriction: string | null;
  sourceTitle: string | null;
  sourcePath: string | null;
  isRecurring: boolean;
  isLocked: boolean;
  receipts: Attachment[];
  revisions: ExpenseRevisionLine[];
  questions: ExpenseQuestionLine[];
}

/**
 * The next occurrence of the recurring expense `id`.
 */
export interface ExpenseDraft {
  id: string;
  category: ExpenseCategory;
  description: string;
  supplier: string;
  amountCents: number;
  fund: Fund;
  receiptRestriction: string | null;
  date: string;
}

export interface ExpenseDraftItems {
  items: ExpenseDraft[];
}

export interface ExpenseEdit {
  category: ExpenseCategory;
  /**
     * @minLength 1
     * @maxLength 200
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  date: string;
  /** @maxLength 120 */
  supplier?: string;
  fund?: Fund;
  consumption?: number | null;
  receiptRestriction?: string | null;
  /** @maxItems 4 */
  receiptFileIds?: string[];
  isRecurring?: boolean;
  /**
     * @minLength 1
     * @maxLength 1000
     */
  reason: string;
}

export interface ExpenseFilter {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  fromMonth?: string | null;
  toMonth?: string | null;
  category?: ExpenseCategory | null;
  supplier?: string | null;
  fund?: Fund | null;
  withoutReceipt?: boolean;
  withOpenQuestion?: boolean;
}

export interface ExpenseImportInput {
  importId: string;
  /** @maxItems 20000 */
  corrections?: CategoryCorrection[];
  /** @maxItems 20000 */
  skippedIndexes?: number[];
}

/**
 * `isDuplicate` rows are never added. `isSimilar` rows match an expense's date and amount.
 */
export interface ImportedExpense {
  index: number;
  date: string;
  amountCents: number;
  description: string;
  supplier: string;
  category: ExpenseCategory;
  fund: Fund;
  isDuplicate: boolean;
  isSimilar: boolean;
  isLocked: boolean;
}

export interface ExpenseImportPreview {
  importId: string | null;
  expenses: ImportedExpense[];
  errors: ImportProblem[];
}

/**
 * `consumption` is in m³ or kWh. `receiptRestriction` hides the receipts from residents.
 */
export interface ExpenseInput {
  category: ExpenseCategory;
  /**
     * @minLength 1
     * @maxLength 200
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  date: string;
  /** @maxLength 120 */
  supplier?: string;
  fund?: Fund;
  consumption?: number | null;
  receiptRestriction?: string | null;
  /** @maxItems 4 */
  receiptFileIds?: string[];
  isRecurring?: boolean;
}

export interface ExpenseLinePage {
  items: ExpenseLine[];
  nextCursor: string | null;
}

export interface ExpenseTotal {
  amountCents: number;
  expenseCount: number;
}

/**
 * The next ordinary fee, continuing from the latest one. `totalCents` is 0 for the first.
 */
export interface FeeDraft {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  referenceMonth: string;
  dueDate: string;
  totalCents: number;
  reserveCents: number;
}

/**
 * `reserveCents` is the part of `totalCents` that goes to the reserve fund.
 */
export interface FeeRunInput {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  referenceMonth: string;
  dueDate: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  totalCents: number;
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  reserveCents?: number;
}

export type FeeRunKind = typeof FeeRunKind[keyof typeof FeeRunKind];


export const FeeRunKind = {
  ordinary: 'ordinary',
  extra: 'extra',
} as const;

export interface FeeShare {
  unitId: string;
  unitLabel: string;
  fraction: string;
  amountCents: number;
  roundingCents: number;
  previousCents: number | null;
}

export interface FeeRunPreview {
  charges: FeeShare[];
}

/**
 * `collectedCents` includes charges that were settled outside the app.
 */
export interface FeeRunSummary {
  id: string;
  kind: FeeRunKind;
  title: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  referenceMonth: string;
  dueDate: string;
  totalCents: number;
  reserveCents: number;
  cancelledAt: string | null;
  chargeCount: number;
  collectedCount: number;
  collectedCents: number;
  openCents: number;
  overdueCents: number;
}

export interface FeeRunSummaryPage {
  items: FeeRunSummary[];
  nextCursor: string | null;
}

/**
 * Declared in descending precedence, for users with several memberships in one condo.
 */
export type Role = typeof Role[keyof typeof Role];


export const Role = {
  manager: 'manager',
  company_staff: 'company_staff',
  resident: 'resident',
  concierge: 'concierge',
} as const;

/**
 * A removed post has `deletedAt` and no content. `readCount` is null except for managers.
 */
export interface FeedPost {
  id: string;
  createdAt: string;
  author: Person;
  authorRole: Role | null;
  authorUnit: string | null;
  text: string;
  deletedAt: string | null;
  title: string;
  photos: Photo[];
  isNotice: boolean;
  pinned: boolean;
  urgent: boolean;
  pollOptions: string[];
  voteCounts: number[];
  voteIndex: number | null;
  likeCount: number;
  isLiked: boolean;
  commentCount: number;
  isRead: boolean;
  readCount: number | null;
}

export interface FeedPostItems {
  items: FeedPost[];
}

export interface FeedPostPage {
  items: FeedPost[];
  nextCursor: string | null;
}

export interface FileQuery {
  expires: number;
  signature: string;
  thumbnail?: boolean;
}

export interface FinanceNote {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  note: string;
}

export type FractionSource = typeof FractionSource[keyof typeof FractionSource];


export const FractionSource = {
  given: 'given',
  area: 'area',
  equal: 'equal',
} as const;

export interface FrontDeskSummary {
  waitingCount: number;
  lateCount: number;
  collectedTodayCount: number;
}

export interface FundBalance {
  fund: Fund;
  openingCents: number;
  incomeCents: number;
  expenseCents: number;
  readonly closingCents: number;
}

export interface OtherIncome {
  id: string;
  description: string;
  amountCents: number;
  receivedOn: string;
  fund: Fund;
}

export interface OpeningBalances {
  /**
     * @minimum -99999999999
     * @maximum 99999999999
     */
  ordinaryCents: number;
  /**
     * @minimum -99999999999
     * @maximum 99999999999
     */
  reserveCents: number;
}

export interface FundStatement {
  funds: FundBalance[];
  otherIncome: OtherIncome[];
  openingBalances: OpeningBalances;
  isLocked: boolean;
}

export interface PriceTier {
  /**
     * @minimum 1
     * @maximum 100000
     */
  minQty: number;
  /**
     * @minimum 1
     * @maximum 100000000
     */
  unitPriceCents: number;
}

export interface PurchaseParticipant {
  id: string;
  person: Person;
  unitLabel: string;
  qty: number;
}

export type OrderPayment = typeof OrderPayment[keyof typeof OrderPayment];


export const OrderPayment = {
  unpaid: 'unpaid',
  paid: 'paid',
  cancelled: 'cancelled',
} as const;

/**
 * A commitment after success. `manualRefundCents` is owed on a payment made outside the app.
 */
export interface PurchaseOrder {
  id: string;
  buyer: Person;
  unitLabel: string;
  qty: number;
  deliveredQty: number | null;
  chargeId: string;
  payment: OrderPayment;
  amountCents: number;
  refundedCents: number;
  manualRefundCents: number;
  packageId: string | null;
  collectedAt: string | null;
}

/**
 * Totals of the orders that are not cancelled.
 */
export interface OrderTotals {
  qty: number;
  orderCount: number;
  paidCount: number;
  collectedCount: number;
  totalCents: number;
  paidCents: number;
}

/**
 * `orderTotals` is set only for managers, once charges exist.
 */
export interface GroupPurchaseDetail {
  id: string;
  title: string;
  unitLabel: string;
  status: CampaignStatus;
  deadline: string;
  unitPriceCents: number;
  minQty: number;
  tiers: PriceTier[];
  priceCents: number;
  committedQty: number;
  participantCount: number;
  photos: Photo[];
  shopPriceCents: number | null;
  maxQty: number | null;
  myQty: number | null;
  condoId: string;
  description: string;
  supplier: string;
  deliveryDetails: string;
  maxQtyPerPerson: number | null;
  deliveredQty: number | null;
  cancelNote: string | null;
  questionCount: number;
  unansweredCount: number;
  firstParticipants: PurchaseParticipant[];
  myOrder: PurchaseOrder | null;
  orderTotals: OrderTotals | null;
}

export interface GroupPurchaseInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 2000 */
  description?: string;
  /** @maxLength 24 */
  unitLabel?: string;
  /** @maxLength 120 */
  supplier?: string;
  /**
     * @minimum 1
     * @maximum 100000000
     */
  unitPriceCents: number;
  /**
     * @minimum 1
     * @maximum 100000
     */
  minQty: number;
  /** @maxItems 5 */
  tiers?: PriceTier[];
  deadline: string;
  /** @maxItems 4 */
  photoIds?: string[];
  shopPriceCents?: number | null;
  maxQty?: number | null;
  maxQtyPerPerson?: number | null;
  /** @maxLength 2000 */
  deliveryDetails?: string;
  proposalId?: string | null;
  templateId?: string | null;
}

export interface GroupPurchaseLine {
  id: string;
  title: string;
  unitLabel: string;
  status: CampaignStatus;
  deadline: string;
  unitPriceCents: number;
  minQty: number;
  tiers: PriceTier[];
  priceCents: number;
  committedQty: number;
  participantCount: number;
  photos: Photo[];
  shopPriceCents: number | null;
  maxQty: number | null;
  myQty: number | null;
}

export interface GroupPurchaseLinePage {
  items: GroupPurchaseLine[];
  nextCursor: string | null;
}

export interface GroupPurchaseTerms {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 2000 */
  description?: string;
  /** @maxLength 24 */
  unitLabel?: string;
  /** @maxLength 120 */
  supplier?: string;
  /**
     * @minimum 1
     * @maximum 100000000
     */
  unitPriceCents: number;
  /**
     * @minimum 1
     * @maximum 100000
     */
  minQty: number;
  /** @maxItems 5 */
  tiers?: PriceTier[];
  deadline: string;
  /** @maxItems 4 */
  photoIds?: string[];
  shopPriceCents?: number | null;
  maxQty?: number | null;
  maxQtyPerPerson?: number | null;
  /** @maxLength 2000 */
  deliveryDetails?: string;
}

export interface IdeaInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 1000 */
  text?: string;
  category: ExpenseCategory;
}

export type IdeaStatus = typeof IdeaStatus[keyof typeof IdeaStatus];


export const IdeaStatus = {
  proposed: 'proposed',
  adopted: 'adopted',
  declined: 'declined',
} as const;

export interface IdeaLine {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 1000 */
  text: string;
  category: ExpenseCategory;
  id: string;
  createdAt: string;
  author: Person;
  status: IdeaStatus;
  decisionNote: string | null;
  initiativeId: string | null;
  supportCount: number;
  isSupported: boolean;
}

export interface IdeaLinePage {
  items: IdeaLine[];
  nextCursor: string | null;
}

export interface IdeaSupportInput {
  isSupported: boolean;
}

/**
 * The kinds of notification. A user can mute the pushes of each except urgent notices.
 */
export type Topic = typeof Topic[keyof typeof Topic];


export const Topic = {
  urgent_notices: 'urgent_notices',
  notices: 'notices',
  community: 'community',
  charges: 'charges',
  spending: 'spending',
  purchases: 'purchases',
  packages: 'packages',
  bookings: 'bookings',
  requests: 'requests',
  quotes: 'quotes',
  messages: 'messages',
  membership: 'membership',
} as const;

export interface InboxItem {
  id: string;
  createdAt: string;
  condoId: string | null;
  topic: Topic;
  title: string;
  body: string;
  path: string;
  readAt: string | null;
}

export interface InboxItemPage {
  items: InboxItem[];
  nextCursor: string | null;
}

/**
 * `ideaId` adopts that idea. `alertId` marks that alert as acted on.
 */
export interface InitiativeInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  category: ExpenseCategory;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  baselineCents: number;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  firstMonth: string;
  ideaId?: string | null;
  alertId?: string | null;
}

export interface MeasuredMonth {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  spentCents: number;
  billCount: number;
}

/**
 * `savedCents` is the baseline minus the spending of each of `months`; it can be negative.
 */
export interface InitiativeResult {
  id: string;
  title: string;
  category: ExpenseCategory;
  baselineCents: number;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  firstMonth: string;
  lastMonth: string | null;
  expenseId: string | null;
  buildingCount: number | null;
  tenderId: string | null;
  months: MeasuredMonth[];
  readonly savedCents: number;
}

export interface Installment {
  dueDate: string;
  amountCents: number;
}

export interface UnitOption {
  id: string;
  block: string;
  number: string;
  label: string;
}

export interface Invite {
  name: string;
  city: string;
  state: State;
  units: UnitOption[];
}

export interface IssuedCharges {
  chargeIds: string[];
}

export interface IssuedLevy {
  feeRunIds: string[];
}

export type Occupancy = typeof Occupancy[keyof typeof Occupancy];


export const Occupancy = {
  owner: 'owner',
  tenant: 'tenant',
} as const;

/**
 * Staff such as a concierge omit `unitId` and `occupancy`.
 */
export interface JoinRequest {
  /** @maxLength 40 */
  inviteCode: string;
  unitId?: string | null;
  occupancy?: Occupancy | null;
}

export interface JointCodeInput {
  /**
     * @minLength 1
     * @maxLength 40
     */
  code: string;
}

export interface JointCommitmentInput {
  /**
     * @minimum 1
     * @maximum 100000
     */
  qty: number;
  /**
     * @minimum 1
     * @maximum 100000000
     */
  previousPriceCents: number;
}

/**
 * All that one condo sees of another.
 */
export interface JointCondo {
  name: string;
  qty: number;
}

export interface JointDeliveryInput {
  /**
     * @minimum 0
     * @maximum 100000
     */
  deliveredQty: number;
}

/**
 * `inviteCode` is set only for the organizer's managers.
 */
export interface JointPurchaseDetail {
  id: string;
  title: string;
  unitLabel: string;
  status: CampaignStatus;
  deadline: string;
  unitPriceCents: number;
  minQty: number;
  tiers: PriceTier[];
  priceCents: number;
  committedQty: number;
  participantCount: number;
  category: ExpenseCategory;
  qty: number;
  previousPriceCents: number | null;
  deliveredQty: number | null;
  description: string;
  supplier: string;
  cancelNote: string | null;
  isOrganizer: boolean;
  inviteCode: string | null;
  condos: JointCondo[];
  addableCondoCount: number;
}

export interface JointPurchaseInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 2000 */
  description?: string;
  /** @maxLength 24 */
  unitLabel?: string;
  /** @maxLength 120 */
  supplier?: string;
  /**
     * @minimum 1
     * @maximum 100000000
     */
  unitPriceCents: number;
  /**
     * @minimum 1
     * @maximum 100000
     */
  minQty: number;
  /** @maxItems 5 */
  tiers?: PriceTier[];
  deadline: string;
  category: ExpenseCategory;
}

/**
 * `qty`, `previousPriceCents` and `deliveredQty` are those of the caller's condo.
 */
export interface JointPurchaseLine {
  id: string;
  title: string;
  unitLabel: string;
  status: CampaignStatus;
  deadline: string;
  unitPriceCents: number;
  minQty: number;
  tiers: PriceTier[];
  priceCents: number;
  committedQty: number;
  participantCount: number;
  category: ExpenseCategory;
  qty: number;
  previousPriceCents: number | null;
  deliveredQty: number | null;
}

export interface JointPurchaseLinePage {
  items: JointPurchaseLine[];
  nextCursor: string | null;
}

export interface JointPurchaseReference {
  id: string;
}

/**
 * In basis points: 200 is 2%, the legal cap of the fine.
 */
export interface LateFeeRatesInput {
  /**
     * @minimum 0
     * @maximum 200
     */
  fineRate?: number;
  /**
     * @minimum 0
     * @maximum 1000
     */
  monthlyInterestRate?: number;
}

/**
 * In basis points: 200 is 2%, the legal cap of the fine.
 */
export interface LateFeeRatesOutput {
  /**
     * @minimum 0
     * @maximum 200
     */
  fineRate: number;
  /**
     * @minimum 0
     * @maximum 1000
     */
  monthlyInterestRate: number;
}

export interface LevyInput {
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  totalCents: number;
  /**
     * @minimum 1
     * @maximum 36
     */
  installmentCount: number;
  firstDueDate: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
}

/**
 * `shares` splits the first installment.
 */
export interface LevyPreview {
  installments: Installment[];
  shares: FeeShare[];
}

export interface LikeInput {
  isLiked: boolean;
}

export interface MapPin {
  /**
     * @minimum -90
     * @maximum 90
     */
  latitude: number;
  /**
     * @minimum -180
     * @maximum 180
     */
  longitude: number;
}

export type MembershipStatus = typeof MembershipStatus[keyof typeof MembershipStatus];


export const MembershipStatus = {
  pending: 'pending',
  active: 'active',
  removed: 'removed',
} as const;

export interface MemberLine {
  id: string;
  createdAt: string;
  person: Person;
  email: string;
  role: Role;
  status: MembershipStatus;
  occupancy: Occupancy | null;
  unitId: string | null;
  unitLabel: string | null;
}

export interface MemberLinePage {
  items: MemberLine[];
  nextCursor: string | null;
}

export type MemberQueryStatus = typeof MemberQueryStatus[keyof typeof MemberQueryStatus] | null;


export const MemberQueryStatus = {
  pending: 'pending',
  active: 'active',
} as const;

export interface MemberQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  status?: MemberQueryStatus;
}

/**
 * Payload of `membership`: the user's role or status in a condo changed.
 */
export interface MembershipEvent {
  condoId: string;
}

export interface MembershipState {
  id: string;
  condoId: string;
  status: MembershipStatus;
}

export interface MonthQuery {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
}

export type SpendingBarCentsByCategory = {[key: string]: number};

export interface SpendingBar {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  totalCents: number;
  budgetCents: number;
  centsByCategory: SpendingBarCentsByCategory;
}

/**
 * `previousCents` is the month before. `yearAgoCents` is the same months of the year before.
 *
 * In a year in progress, `yearAgoCents` is comparable only with `completeCents`, the total of the
 * months that have ended.
 */
export interface SpendingSummary {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth: string;
  isInProgress: boolean;
  hasExpenses: boolean;
  totalCents: number;
  completeCents: number;
  budgetCents: number;
  previousCents: number;
  yearAgoCents: number;
  receiptedCents: number;
  expenseCount: number;
  categories: CategorySpending[];
  bars: SpendingBar[];
}

export interface Publication {
  id: string;
  createdAt: string;
  publisher: Person;
  note: string;
}

/**
 * Without `publication`, the figures are live. `reopenReason` is that of the last reopening.
 */
export interface MonthlyReportDetail {
  spending: SpendingSummary;
  funds: FundBalance[];
  overdueCents: number;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  publication: Publication | null;
  reopenReason: string | null;
}

export interface MonthlyReportInput {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  /** @maxLength 1000 */
  note?: string;
}

export interface MonthlyReportLine {
  id: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
  createdAt: string;
  expenseCents: number;
}

export interface MonthlyReportLinePage {
  items: MonthlyReportLine[];
  nextCursor: string | null;
}

export interface MoveOut {
  occupancy: Occupancy;
}

export interface NoticeBroadcast {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /**
     * @minLength 1
     * @maxLength 2000
     */
  text: string;
  /** @maxItems 4 */
  photoIds?: string[];
  pinned?: boolean;
  urgent?: boolean;
  /**
     * @minItems 1
     * @maxItems 500
     */
  condoIds: string[];
}

export interface NoticeInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /**
     * @minLength 1
     * @maxLength 2000
     */
  text: string;
  /** @maxItems 4 */
  photoIds?: string[];
  pinned?: boolean;
  urgent?: boolean;
}

/**
 * `unreadUnits` have members, none of whom has read the notice.
 */
export interface NoticeReach {
  readCount: number;
  unreadCount: number;
  unreadUnits: string[];
  remindedAt: string | null;
}

/**
 * Payload of `notification`: the user's inbox has a new item.
 */
export interface NotificationEvent {
  topic: Topic;
}

export interface NotificationSettings {
  /** @maxItems 12 */
  mutedTopics: Topic[];
}

export interface Occupant {
  membershipId: string;
  person: Person;
  email: string;
  role: Role;
  occupancy: Occupancy | null;
}

export interface OrderQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  payment?: OrderPayment | null;
}

/**
 * `isReversal` books the amount as negative, to correct an earlier entry.
 */
export interface OtherIncomeInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  receivedOn: string;
  fund?: Fund;
  isReversal?: boolean;
}

export interface OverdueSummary {
  totalCents: number;
  unitCount: number;
  bands: AgeBand[];
}

export interface OverdueUnit {
  id: string;
  label: string;
  overdueCents: number;
  chargeCount: number;
  dayCount: number;
  remindedOn: string | null;
}

export interface OverdueUnitPage {
  items: OverdueUnit[];
  nextCursor: string | null;
}

export interface OwnMembership {
  id: string;
  condoId: string;
  condoName: string;
  city: string;
  timeZone: string;
  companyId: string | null;
  role: Role;
  status: MembershipStatus;
  occupancy: Occupancy | null;
  unitId: string | null;
  unitLabel: string | null;
}

export interface PackageDetail {
  id: string;
  unitLabel: string;
  carrier: string;
  note: string;
  photo: Photo | null;
  isPurchase: boolean;
  loggedAt: string;
  collectedAt: string | null;
  pickupToken: string | null;
  loggedBy: Person;
  confirmedBy: Person | null;
}

export interface PackageInput {
  unitId: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  carrier: string;
  /** @maxLength 200 */
  note?: string;
  photoId?: string | null;
}

/**
 * `pickupToken` is null unless the package is addressed to the caller.
 */
export interface PackageLine {
  id: string;
  unitLabel: string;
  carrier: string;
  note: string;
  photo: Photo | null;
  isPurchase: boolean;
  loggedAt: string;
  collectedAt: string | null;
  pickupToken: string | null;
}

export interface PackageLineItems {
  items: PackageLine[];
}

export interface PackageLinePage {
  items: PackageLine[];
  nextCursor: string | null;
}

export interface PackageQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  isCollected?: boolean;
  mine?: boolean;
}

export interface PageQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
}

export interface PastedUnits {
  /** @minLength 1 */
  text: string;
}

export interface PaymentInput {
  method: PaymentMethod;
}

export interface PersonItems {
  items: Person[];
}

/**
 * `code` is the scanned or typed `pickupToken`.
 */
export interface PickupInput {
  /**
     * @minLength 1
     * @maxLength 4000
     */
  code: string;
}

export interface PinInput {
  pinned: boolean;
}

export interface PollVoteInput {
  /**
     * @minimum 0
     * @exclusiveMaximum 6
     */
  voteIndex: number;
}

export interface PostComment {
  id: string;
  createdAt: string;
  author: Person;
  authorRole: Role | null;
  authorUnit: string | null;
  text: string;
  deletedAt: string | null;
}

export interface PostCommentPage {
  items: PostComment[];
  nextCursor: string | null;
}

/**
 * A poll's question is `text`.
 */
export interface PostInput {
  /** @maxLength 2000 */
  text?: string;
  /** @maxItems 4 */
  photoIds?: string[];
  /**
     * @maxItems 6
     * @items.minLength 1
     * @items.maxLength 120
     */
  pollOptions?: string[];
}

export type ReportReason = typeof ReportReason[keyof typeof ReportReason];


export const ReportReason = {
  offensive: 'offensive',
  spam: 'spam',
  privacy: 'privacy',
  other: 'other',
} as const;

export interface PostReportInput {
  reason: ReportReason;
}

export interface Profile {
  id: string;
  email: string;
  name: string;
  photo: Photo | null;
  roleDefault: AccountRole | null;
  language: Language;
  memberships: OwnMembership[];
}

/**
 * An omitted field keeps its value. `photoId: null` removes the photo.
 */
export interface ProfileUpdate {
  name?: string | null;
  roleDefault?: AccountRole | null;
  language?: Language | null;
  photoId?: string | null;
}

export interface ProposalInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  /** @maxLength 2000 */
  description?: string;
  /**
     * @minimum 1
     * @maximum 100000
     */
  qty?: number;
}

export interface ProposalLine {
  id: string;
  createdAt: string;
  author: Person;
  title: string;
  description: string;
  interestedCount: number;
  totalQty: number;
  myQty: number | null;
}

export interface ProposalLinePage {
  items: ProposalLine[];
  nextCursor: string | null;
}

export interface Shortfall {
  orderId: string;
  /**
     * @minimum 0
     * @maximum 100000
     */
  deliveredQty: number;
}

/**
 * Every order that is absent from `shortfalls` was delivered in full.
 */
export interface PurchaseDeliveryInput {
  /** @maxItems 5000 */
  shortfalls?: Shortfall[];
}

export type PurchaseFilter = typeof PurchaseFilter[keyof typeof PurchaseFilter];


export const PurchaseFilter = {
  open: 'open',
  mine: 'mine',
  past: 'past',
} as const;

export interface PurchaseOrderPage {
  items: PurchaseOrder[];
  nextCursor: string | null;
}

export interface PurchaseParticipantPage {
  items: PurchaseParticipant[];
  nextCursor: string | null;
}

export interface PurchaseQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  filter?: PurchaseFilter | null;
}

export interface PurchaseQuestionLine {
  id: string;
  createdAt: string;
  author: Person;
  text: string;
  answer: string | null;
}

export interface PurchaseQuestionLinePage {
  items: PurchaseQuestionLine[];
  nextCursor: string | null;
}

/**
 * Savings against shop prices, on delivered quantities.
 */
export interface PurchaseSavings {
  myCents: number;
  buildingCents: number;
  campaignCount: number;
}

export interface PurchaseTextInput {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  text: string;
}

export interface QuantityInput {
  /**
     * @minimum 1
     * @maximum 100000
     */
  qty: number;
}

export interface ReportedPost {
  id: string;
  createdAt: string;
  author: Person;
  authorRole: Role | null;
  authorUnit: string | null;
  text: string;
  deletedAt: string | null;
  title: string;
  photos: Photo[];
  isNotice: boolean;
  pinned: boolean;
  urgent: boolean;
  pollOptions: string[];
  voteCounts: number[];
  voteIndex: number | null;
  likeCount: number;
  isLiked: boolean;
  commentCount: number;
  isRead: boolean;
  readCount: number | null;
  reportReasons: ReportReason[];
}

export interface ReportedPostPage {
  items: ReportedPost[];
  nextCursor: string | null;
}

export interface RequestAssignment {
  assigneeId: string | null;
}

export type RequestCategory = typeof RequestCategory[keyof typeof RequestCategory];


export const RequestCategory = {
  plumbing: 'plumbing',
  electrical: 'electrical',
  elevator: 'elevator',
  structure: 'structure',
  cleaning: 'cleaning',
  security: 'security',
  garden: 'garden',
  other: 'other',
} as const;

export interface RequestCommentInput {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  text: string;
}

export interface RequestCounts {
  openCount: number;
  inProgressCount: number;
  resolvedCount: number;
}

export type RequestStatus = typeof RequestStatus[keyof typeof RequestStatus];


export const RequestStatus = {
  open: 'open',
  in_progress: 'in_progress',
  resolved: 'resolved',
  closed: 'closed',
} as const;

export interface RequestDetail {
  id: string;
  createdAt: string;
  category: RequestCategory;
  location: string;
  unitLabel: string | null;
  status: RequestStatus;
  supporterCount: number;
  commentCount: number;
  text: string;
  photos: Photo[];
  pin: MapPin | null;
  author: Person;
  assignee: Person | null;
  updatedAt: string;
  autoCloseAt: string | null;
  isSupported: boolean;
  canSupport: boolean;
  nextStatuses: RequestStatus[];
  expenses: ExpenseLine[];
}

export type RequestEventKind = typeof RequestEventKind[keyof typeof RequestEventKind];


export const RequestEventKind = {
  filing: 'filing',
  status: 'status',
  comment: 'comment',
  assignment: 'assignment',
} as const;

export interface RequestEventLine {
  id: string;
  createdAt: string;
  kind: RequestEventKind;
  actor: Person | null;
  status: RequestStatus | null;
  text: string | null;
  assignee: Person | null;
}

export interface RequestEventLinePage {
  items: RequestEventLine[];
  nextCursor: string | null;
}

export interface RequestInput {
  category: RequestCategory;
  /**
     * @minLength 1
     * @maxLength 2000
     */
  text: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  location: string;
  unitId?: string | null;
  /** @maxItems 4 */
  photoIds?: string[];
  pin?: MapPin | null;
}

export interface RequestLine {
  id: string;
  createdAt: string;
  category: RequestCategory;
  location: string;
  unitLabel: string | null;
  status: RequestStatus;
  supporterCount: number;
  commentCount: number;
  excerpt: string;
  photo: Photo | null;
}

export interface RequestLinePage {
  items: RequestLine[];
  nextCursor: string | null;
}

export interface RequestMapCenter {
  pin: MapPin | null;
}

export interface RequestQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  status?: RequestStatus | null;
  mine?: boolean;
  similarTo?: RequestCategory | null;
}

export interface RequestStatusChange {
  status: RequestStatus;
  note?: string | null;
}

export type RoleChangeRole = typeof RoleChangeRole[keyof typeof RoleChangeRole];


export const RoleChangeRole = {
  resident: 'resident',
  manager: 'manager',
  concierge: 'concierge',
} as const;

export interface RoleChange {
  role: RoleChangeRole;
}

/**
 * `savedCents` covers `monthCount` months, at most the last 12; `monthlyCents` averages it.
 */
export interface SavingsOverview {
  savedCents: number;
  monthCount: number;
  monthlyCents: number;
  initiatives: InitiativeResult[];
  openAlertCount: number;
  alerts: AlertLine[];
}

export interface SearchQuery {
  cursor?: string | null;
  /**
     * @minimum 1
     * @maximum 200
     */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
}

export interface SessionToken {
  token: string;
}

/**
 * `lateFeeCents` is the fine and interest that were received on top of the charge.
 */
export interface Settlement {
  /**
     * @minimum 0
     * @maximum 99999999999
     */
  lateFeeCents?: number;
  proofId: string;
  note?: string | null;
}

export type SpendingPeriod = typeof SpendingPeriod[keyof typeof SpendingPeriod];


export const SpendingPeriod = {
  month: 'month',
  year: 'year',
} as const;

/**
 * Without `month`: the last complete month, or else the latest month that has expenses.
 */
export interface SpendingQuery {
  month?: string | null;
  period?: SpendingPeriod;
  category?: ExpenseCategory | null;
}

/**
 * The category's average over the `monthCount` recorded months of the six before the start.
 */
export interface SuggestedBaseline {
  averageCents: number;
  monthCount: number;
}

/**
 * The values of the supplier's last expense.
 */
export interface SupplierSuggestion {
  supplier: string;
  category: ExpenseCategory;
  description: string;
}

export interface SupplierSuggestionItems {
  items: SupplierSuggestion[];
}

export interface TenderAward {
  bidId: string;
  /**
     * @minLength 1
     * @maxLength 1000
     */
  note: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  firstMonth: string;
}

export type TenderStatus = typeof TenderStatus[keyof typeof TenderStatus];


export const TenderStatus = {
  open: 'open',
  awarded: 'awarded',
  cancelled: 'cancelled',
} as const;

export interface TenderDetail {
  id: string;
  createdAt: string;
  title: string;
  category: ExpenseCategory;
  status: TenderStatus;
  bidCount: number;
  scope: string;
  currentMonthlyCents: number | null;
  decisionNote: string | null;
  initiativeId: string | null;
  bids: BidLine[];
}

/**
 * `alertId` marks that alert as acted on, with a link to the comparison.
 */
export interface TenderInput {
  /**
     * @minLength 1
     * @maxLength 120
     */
  title: string;
  category: ExpenseCategory;
  /** @maxLength 1000 */
  scope?: string;
  currentMonthlyCents?: number | null;
  contractId?: string | null;
  alertId?: string | null;
}

export interface TenderLine {
  id: string;
  createdAt: string;
  title: string;
  category: ExpenseCategory;
  status: TenderStatus;
  bidCount: number;
}

export interface TenderLinePage {
  items: TenderLine[];
  nextCursor: string | null;
}

/**
 * Covers the charges that the caller may see. `occupants` is empty except for managers.
 *
 * `negotiableChargeIds` are the overdue charges that an agreement can replace, and
 * `negotiableCents` is their sum with fine and interest.
 */
export interface UnitAccount {
  id: string;
  label: string;
  fraction: string;
  openCents: number;
  overdueCents: number;
  lateFeeCents: number;
  negotiableChargeIds: string[];
  negotiableCents: number;
  isCertificateAvailable: boolean;
  occupants: Occupant[];
}

export interface UnitChargeInput {
  unitId: string;
  /**
     * @minLength 1
     * @maxLength 120
     */
  description: string;
  /**
     * @minimum 1
     * @maximum 99999999999
     */
  amountCents: number;
  dueDate: string;
  isOwnerOnly?: boolean;
}

export interface UnitDetail {
  id: string;
  block: string;
  number: string;
  label: string;
  fraction: string;
}

export interface UnitDetailItems {
  items: UnitDetail[];
}

export interface UnitDraft {
  id: string | null;
  block: string;
  number: string;
  fraction: string;
}

export interface UnitList {
  /**
     * @minItems 1
     * @maxItems 5000
     */
  units: UnitInput[];
}

/**
 * `units` is empty while there are `errors`. `originalSum` is set if it was not exactly 1.
 */
export interface UnitPreview {
  units: UnitDraft[];
  errors: ImportProblem[];
  fractionSource: FractionSource;
  originalSum: string | null;
}

/**
 * The sum of the fractions of the caller's units; an average unit's if they have none.
 */
export interface UnitShare {
  fraction: string;
  unitCount: number;
}

export interface UnreadNotifications {
  count: number;
}

export type GetAvailabilityParams = {
  date: string;
  /**
   * @minimum 1
   * @maximum 14
   */
  dayCount?: number;
};

export type ListAmenityBlocksParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type GetBookingImpactParams = {
  start?: string;
  end?: string;
};

export type ListAgendaParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  date: string;
};

export type ListAuditEntriesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  area?: AuditArea;
};

export type ListBookingsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  scope?: BookingScope;
};

export type GetBudgetParams = {
  /**
   * @minimum 1990
   * @maximum 2100
   */
  year: number;
};

export type ListChargesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  mine?: boolean;
  status?: ChargeStatus;
  feeRunId?: string;
  unitId?: string;
};

export type ListContractsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type PreviewDebtFileBody = {
  file: Blob | File;
};

export type PreviewExpenseImportBody = {
  file: Blob | File;
};

export type GetExpenseTotalParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth?: string;
  category?: ExpenseCategory;
  /** @maxLength 120 */
  supplier?: string;
  fund?: Fund;
  withoutReceipt?: boolean;
  withOpenQuestion?: boolean;
};

export type ListExpensesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth?: string;
  category?: ExpenseCategory;
  /** @maxLength 120 */
  supplier?: string;
  fund?: Fund;
  withoutReceipt?: boolean;
  withOpenQuestion?: boolean;
};

export type ExportExpensesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth?: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth?: string;
  category?: ExpenseCategory;
  /** @maxLength 120 */
  supplier?: string;
  fund?: Fund;
  withoutReceipt?: boolean;
  withOpenQuestion?: boolean;
};

export type ListFeeRunsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type GetFundStatementParams = {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
};

export type ListGroupPurchasesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  filter?: PurchaseFilter;
};

export type ListJointPurchasesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListMembersParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  status?: ListMembersStatus;
};

export type ListMembersStatus = typeof ListMembersStatus[keyof typeof ListMembersStatus];


export const ListMembersStatus = {
  pending: 'pending',
  active: 'active',
} as const;

export type GetMonthlyReportParams = {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
};

export type DownloadMonthlyReportParams = {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month: string;
};

export type ListMonthlyReportsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListOverdueUnitsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
};

export type ListPackagesParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  isCollected?: boolean;
  mine?: boolean;
};

export type ListPendingBookingsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListFeedParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListPurchaseProposalsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListReportedPostsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListRequestsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  status?: RequestStatus;
  mine?: boolean;
  similarTo?: RequestCategory;
};

export type ListSavingIdeasParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListSpendingAlertsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  isOpen?: boolean;
};

export type GetSpendingBreakdownParams = {
  category: ExpenseCategory;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  fromMonth: string;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  toMonth: string;
};

export type GetSpendingSummaryParams = {
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  month?: string;
  period?: SpendingPeriod;
  category?: ExpenseCategory;
};

export type SuggestBaselineParams = {
  category: ExpenseCategory;
  /** @pattern ^\d{4}-(0[1-9]|1[0-2])$ */
  firstMonth: string;
};

export type SuggestSuppliersParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
};

export type ListTendersParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListUnitDirectoryParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
};

export type UploadFileBody = {
  file: Blob | File;
};

export type DownloadFileParams = {
  expires: number;
  signature: string;
  thumbnail?: boolean;
};

export type ListPurchaseOrdersParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** @maxLength 120 */
  search?: string;
  payment?: OrderPayment;
};

export type ListPurchaseParticipantsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListPurchaseQuestionsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListNotificationsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListPostCommentsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListRequestEventsParams = {
  /** @maxLength 1000 */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type PreviewUnitFileBody = {
  file: Blob | File;
};

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



const withQueryKey = <T extends object, K>(query: T, queryKey: K): T & { queryKey: K } => {
  const result = { queryKey } as T & { queryKey: K };
  for (const key of Object.keys(query)) {
    // The explicit queryKey always wins, matching the previous
    // `{ ...query, queryKey }` spread where it was set last.
    if (key === 'queryKey') continue;
    Object.defineProperty(result, key, {
      enumerable: true,
      configurable: true,
      get: () => (query as Record<string, unknown>)[key],
    });
  }
  return result;
};

export const getAmenity = (
    amenityId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityDetail>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetAmenityQueryKey = (amenityId: string,) => {
    const queryKey = [
    `/amenities/${amenityId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getAmenity>>, ErrorType<ErrorBody>>;
    }


export const getGetAmenityQueryOptions = <TData = Awaited<ReturnType<typeof getAmenity>>, TError = ErrorType<ErrorBody>>(amenityId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAmenityQueryKey(amenityId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAmenity>>> = ({ signal }) => getAmenity(amenityId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: amenityId !== null && amenityId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> }
}

export type GetAmenityQueryResult = NonNullable<Awaited<ReturnType<typeof getAmenity>>>
export type GetAmenityQueryError = ErrorType<ErrorBody>


export function useGetAmenity<TData = Awaited<ReturnType<typeof getAmenity>>, TError = ErrorType<ErrorBody>>(
 amenityId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAmenity>>,
          TError,
          Awaited<ReturnType<typeof getAmenity>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> }
export function useGetAmenity<TData = Awaited<ReturnType<typeof getAmenity>>, TError = ErrorType<ErrorBody>>(
 amenityId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAmenity>>,
          TError,
          Awaited<ReturnType<typeof getAmenity>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> }
export function useGetAmenity<TData = Awaited<ReturnType<typeof getAmenity>>, TError = ErrorType<ErrorBody>>(
 amenityId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> }
export function useGetAmenity<TData = Awaited<ReturnType<typeof getAmenity>>, TError = ErrorType<ErrorBody>>(
 amenityId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAmenity>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> } {

  const queryOptions = getGetAmenityQueryOptions(amenityId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAmenity>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateAmenity = (
    amenityId: string,
    amenityInput: AmenityInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityDetail>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: amenityInput, signal
    },
      options);
    }




export const getUpdateAmenityMutationKey = () => ['updateAmenity'] as const;

export const getUpdateAmenityMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAmenity>>, TError,UpdateAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateAmenity>>, TError,UpdateAmenityMutationVariables, TContext> => {

const mutationKey = getUpdateAmenityMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateAmenity>>, UpdateAmenityMutationVariables> = (props) => {
          const {amenityId,data} = props ?? {};

          return  updateAmenity(amenityId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateAmenityMutationResult = NonNullable<Awaited<ReturnType<typeof updateAmenity>>>
    export type UpdateAmenityMutationBody = AmenityInput
    export type UpdateAmenityMutationError = ErrorType<ErrorBody>
    export type UpdateAmenityMutationVariables = {amenityId: string;data: AmenityInput}

    export const useUpdateAmenity = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAmenity>>, TError,UpdateAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateAmenity>>,
        TError,
        UpdateAmenityMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateAmenityMutationOptions(options), queryClient);
    }

export const archiveAmenity = (
    amenityId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/archive`, method: 'POST', signal
    },
      options);
    }




export const getArchiveAmenityMutationKey = () => ['archiveAmenity'] as const;

export const getArchiveAmenityMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof archiveAmenity>>, TError,ArchiveAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof archiveAmenity>>, TError,ArchiveAmenityMutationVariables, TContext> => {

const mutationKey = getArchiveAmenityMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof archiveAmenity>>, ArchiveAmenityMutationVariables> = (props) => {
          const {amenityId} = props ?? {};

          return  archiveAmenity(amenityId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ArchiveAmenityMutationResult = NonNullable<Awaited<ReturnType<typeof archiveAmenity>>>

    export type ArchiveAmenityMutationError = ErrorType<ErrorBody>
    export type ArchiveAmenityMutationVariables = {amenityId: string}

    export const useArchiveAmenity = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof archiveAmenity>>, TError,ArchiveAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof archiveAmenity>>,
        TError,
        ArchiveAmenityMutationVariables,
        TContext
      > => {
      return useMutation(getArchiveAmenityMutationOptions(options), queryClient);
    }

export const getAvailability = (
    amenityId: string,
    params: GetAvailabilityParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityAvailability>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/availability`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetAvailabilityQueryKey = (amenityId: string,
    params?: GetAvailabilityParams,) => {
    const queryKey = [
    `/amenities/${amenityId}/availability`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getAvailability>>, ErrorType<ErrorBody>>;
    }


export const getGetAvailabilityQueryOptions = <TData = Awaited<ReturnType<typeof getAvailability>>, TError = ErrorType<ErrorBody>>(amenityId: string,
    params: GetAvailabilityParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAvailabilityQueryKey(amenityId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAvailability>>> = ({ signal }) => getAvailability(amenityId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: amenityId !== null && amenityId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> }
}

export type GetAvailabilityQueryResult = NonNullable<Awaited<ReturnType<typeof getAvailability>>>
export type GetAvailabilityQueryError = ErrorType<ErrorBody>


export function useGetAvailability<TData = Awaited<ReturnType<typeof getAvailability>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: GetAvailabilityParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAvailability>>,
          TError,
          Awaited<ReturnType<typeof getAvailability>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> }
export function useGetAvailability<TData = Awaited<ReturnType<typeof getAvailability>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: GetAvailabilityParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAvailability>>,
          TError,
          Awaited<ReturnType<typeof getAvailability>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> }
export function useGetAvailability<TData = Awaited<ReturnType<typeof getAvailability>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: GetAvailabilityParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> }
export function useGetAvailability<TData = Awaited<ReturnType<typeof getAvailability>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: GetAvailabilityParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAvailability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> } {

  const queryOptions = getGetAvailabilityQueryOptions(amenityId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAvailability>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listAmenityBlocks = (
    amenityId: string,
    params?: ListAmenityBlocksParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityBlockLinePage>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/blocks`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListAmenityBlocksInfiniteQueryKey = (amenityId: string,
    params?: ListAmenityBlocksParams,) => {
    const queryKey = [
    'infinite', `/amenities/${amenityId}/blocks`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListAmenityBlocksQueryKey = (amenityId: string,
    params?: ListAmenityBlocksParams,) => {
    const queryKey = [
    `/amenities/${amenityId}/blocks`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, ErrorType<ErrorBody>>;
    }


export const getListAmenityBlocksInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError = ErrorType<ErrorBody>>(amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAmenityBlocksInfiniteQueryKey(amenityId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAmenityBlocks>>, QueryKey, ListAmenityBlocksParams['cursor']> = ({ signal, pageParam }) => listAmenityBlocks(amenityId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: amenityId !== null && amenityId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> }
}

export type ListAmenityBlocksInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listAmenityBlocks>>>
export type ListAmenityBlocksInfiniteQueryError = ErrorType<ErrorBody>


export function useListAmenityBlocksInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: undefined |  ListAmenityBlocksParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenityBlocks>>,
          TError,
          Awaited<ReturnType<typeof listAmenityBlocks>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> }
export function useListAmenityBlocksInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenityBlocks>>,
          TError,
          Awaited<ReturnType<typeof listAmenityBlocks>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> }
export function useListAmenityBlocksInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> }
export function useListAmenityBlocksInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData, QueryKey, ListAmenityBlocksParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> } {

  const queryOptions = getListAmenityBlocksInfiniteQueryOptions(amenityId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAmenityBlocks>>, ListAmenityBlocksParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListAmenityBlocksQueryOptions = <TData = Awaited<ReturnType<typeof listAmenityBlocks>>, TError = ErrorType<ErrorBody>>(amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAmenityBlocksQueryKey(amenityId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAmenityBlocks>>> = ({ signal }) => listAmenityBlocks(amenityId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: amenityId !== null && amenityId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> }
}

export type ListAmenityBlocksQueryResult = NonNullable<Awaited<ReturnType<typeof listAmenityBlocks>>>
export type ListAmenityBlocksQueryError = ErrorType<ErrorBody>


export function useListAmenityBlocks<TData = Awaited<ReturnType<typeof listAmenityBlocks>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: undefined |  ListAmenityBlocksParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenityBlocks>>,
          TError,
          Awaited<ReturnType<typeof listAmenityBlocks>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> }
export function useListAmenityBlocks<TData = Awaited<ReturnType<typeof listAmenityBlocks>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenityBlocks>>,
          TError,
          Awaited<ReturnType<typeof listAmenityBlocks>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> }
export function useListAmenityBlocks<TData = Awaited<ReturnType<typeof listAmenityBlocks>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> }
export function useListAmenityBlocks<TData = Awaited<ReturnType<typeof listAmenityBlocks>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: ListAmenityBlocksParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenityBlocks>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> } {

  const queryOptions = getListAmenityBlocksQueryOptions(amenityId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenityBlocks>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createAmenityBlock = (
    amenityId: string,
    amenityBlockInput: AmenityBlockInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityBlockLine>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/blocks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: amenityBlockInput, signal
    },
      options);
    }




export const getCreateAmenityBlockMutationKey = () => ['createAmenityBlock'] as const;

export const getCreateAmenityBlockMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAmenityBlock>>, TError,CreateAmenityBlockMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createAmenityBlock>>, TError,CreateAmenityBlockMutationVariables, TContext> => {

const mutationKey = getCreateAmenityBlockMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createAmenityBlock>>, CreateAmenityBlockMutationVariables> = (props) => {
          const {amenityId,data} = props ?? {};

          return  createAmenityBlock(amenityId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateAmenityBlockMutationResult = NonNullable<Awaited<ReturnType<typeof createAmenityBlock>>>
    export type CreateAmenityBlockMutationBody = AmenityBlockInput
    export type CreateAmenityBlockMutationError = ErrorType<ErrorBody>
    export type CreateAmenityBlockMutationVariables = {amenityId: string;data: AmenityBlockInput}

    export const useCreateAmenityBlock = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAmenityBlock>>, TError,CreateAmenityBlockMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createAmenityBlock>>,
        TError,
        CreateAmenityBlockMutationVariables,
        TContext
      > => {
      return useMutation(getCreateAmenityBlockMutationOptions(options), queryClient);
    }

/**
 * Count the bookings that blocking the period, or archiving if none is given, would cancel.
 */
export const getBookingImpact = (
    amenityId: string,
    params?: GetBookingImpactParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingImpact>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/booking-impact`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetBookingImpactQueryKey = (amenityId: string,
    params?: GetBookingImpactParams,) => {
    const queryKey = [
    `/amenities/${amenityId}/booking-impact`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getBookingImpact>>, ErrorType<ErrorBody>>;
    }


export const getGetBookingImpactQueryOptions = <TData = Awaited<ReturnType<typeof getBookingImpact>>, TError = ErrorType<ErrorBody>>(amenityId: string,
    params?: GetBookingImpactParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetBookingImpactQueryKey(amenityId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getBookingImpact>>> = ({ signal }) => getBookingImpact(amenityId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: amenityId !== null && amenityId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> }
}

export type GetBookingImpactQueryResult = NonNullable<Awaited<ReturnType<typeof getBookingImpact>>>
export type GetBookingImpactQueryError = ErrorType<ErrorBody>


/** Count the bookings that blocking the period, or archiving if none is given, would cancel. */
export function useGetBookingImpact<TData = Awaited<ReturnType<typeof getBookingImpact>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params: undefined |  GetBookingImpactParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBookingImpact>>,
          TError,
          Awaited<ReturnType<typeof getBookingImpact>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> }
/** Count the bookings that blocking the period, or archiving if none is given, would cancel. */
export function useGetBookingImpact<TData = Awaited<ReturnType<typeof getBookingImpact>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: GetBookingImpactParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBookingImpact>>,
          TError,
          Awaited<ReturnType<typeof getBookingImpact>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> }
/** Count the bookings that blocking the period, or archiving if none is given, would cancel. */
export function useGetBookingImpact<TData = Awaited<ReturnType<typeof getBookingImpact>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: GetBookingImpactParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> }
/** Count the bookings that blocking the period, or archiving if none is given, would cancel. */
export function useGetBookingImpact<TData = Awaited<ReturnType<typeof getBookingImpact>>, TError = ErrorType<ErrorBody>>(
 amenityId: string,
    params?: GetBookingImpactParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBookingImpact>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> } {

  const queryOptions = getGetBookingImpactQueryOptions(amenityId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBookingImpact>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createBooking = (
    amenityId: string,
    bookingInput: BookingInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingState>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/bookings`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bookingInput, signal
    },
      options);
    }




export const getCreateBookingMutationKey = () => ['createBooking'] as const;

export const getCreateBookingMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createBooking>>, TError,CreateBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createBooking>>, TError,CreateBookingMutationVariables, TContext> => {

const mutationKey = getCreateBookingMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createBooking>>, CreateBookingMutationVariables> = (props) => {
          const {amenityId,data} = props ?? {};

          return  createBooking(amenityId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateBookingMutationResult = NonNullable<Awaited<ReturnType<typeof createBooking>>>
    export type CreateBookingMutationBody = BookingInput
    export type CreateBookingMutationError = ErrorType<ErrorBody>
    export type CreateBookingMutationVariables = {amenityId: string;data: BookingInput}

    export const useCreateBooking = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createBooking>>, TError,CreateBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createBooking>>,
        TError,
        CreateBookingMutationVariables,
        TContext
      > => {
      return useMutation(getCreateBookingMutationOptions(options), queryClient);
    }

export const restoreAmenity = (
    amenityId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/amenities/${encodeURIComponent(String(amenityId))}/restore`, method: 'POST', signal
    },
      options);
    }




export const getRestoreAmenityMutationKey = () => ['restoreAmenity'] as const;

export const getRestoreAmenityMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof restoreAmenity>>, TError,RestoreAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof restoreAmenity>>, TError,RestoreAmenityMutationVariables, TContext> => {

const mutationKey = getRestoreAmenityMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof restoreAmenity>>, RestoreAmenityMutationVariables> = (props) => {
          const {amenityId} = props ?? {};

          return  restoreAmenity(amenityId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RestoreAmenityMutationResult = NonNullable<Awaited<ReturnType<typeof restoreAmenity>>>

    export type RestoreAmenityMutationError = ErrorType<ErrorBody>
    export type RestoreAmenityMutationVariables = {amenityId: string}

    export const useRestoreAmenity = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof restoreAmenity>>, TError,RestoreAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof restoreAmenity>>,
        TError,
        RestoreAmenityMutationVariables,
        TContext
      > => {
      return useMutation(getRestoreAmenityMutationOptions(options), queryClient);
    }

export const deleteAmenityBlock = (
    blockId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/amenity-blocks/${encodeURIComponent(String(blockId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteAmenityBlockMutationKey = () => ['deleteAmenityBlock'] as const;

export const getDeleteAmenityBlockMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAmenityBlock>>, TError,DeleteAmenityBlockMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAmenityBlock>>, TError,DeleteAmenityBlockMutationVariables, TContext> => {

const mutationKey = getDeleteAmenityBlockMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAmenityBlock>>, DeleteAmenityBlockMutationVariables> = (props) => {
          const {blockId} = props ?? {};

          return  deleteAmenityBlock(blockId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteAmenityBlockMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAmenityBlock>>>

    export type DeleteAmenityBlockMutationError = ErrorType<ErrorBody>
    export type DeleteAmenityBlockMutationVariables = {blockId: string}

    export const useDeleteAmenityBlock = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAmenityBlock>>, TError,DeleteAmenityBlockMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAmenityBlock>>,
        TError,
        DeleteAmenityBlockMutationVariables,
        TContext
      > => {
      return useMutation(getDeleteAmenityBlockMutationOptions(options), queryClient);
    }

export const requestCode = (
    codeRequest: CodeRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CodeSent>(
      {url: `/auth/request-code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeRequest, signal
    },
      options);
    }




export const getRequestCodeMutationKey = () => ['requestCode'] as const;

export const getRequestCodeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext> => {

const mutationKey = getRequestCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestCode>>, RequestCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  requestCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestCodeMutationResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>
    export type RequestCodeMutationBody = CodeRequest
    export type RequestCodeMutationError = ErrorType<ErrorBody>
    export type RequestCodeMutationVariables = {data: CodeRequest}

    export const useRequestCode = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestCode>>,
        TError,
        RequestCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRequestCodeMutationOptions(options), queryClient);
    }

export const signOut = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST', signal
    },
      options);
    }




export const getSignOutMutationKey = () => ['signOut'] as const;

export const getSignOutMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext> => {

const mutationKey = getSignOutMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOut>>, void> = () => {


          return  signOut(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutMutationResult = NonNullable<Awaited<ReturnType<typeof signOut>>>

    export type SignOutMutationError = ErrorType<ErrorBody>


    export const useSignOut = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOut>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutMutationOptions(options), queryClient);
    }

export const signOutOtherDevices = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/auth/sign-out-others`, method: 'POST', signal
    },
      options);
    }




export const getSignOutOtherDevicesMutationKey = () => ['signOutOtherDevices'] as const;

export const getSignOutOtherDevicesMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext> => {

const mutationKey = getSignOutOtherDevicesMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOutOtherDevices>>, void> = () => {


          return  signOutOtherDevices(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutOtherDevicesMutationResult = NonNullable<Awaited<ReturnType<typeof signOutOtherDevices>>>

    export type SignOutOtherDevicesMutationError = ErrorType<ErrorBody>


    export const useSignOutOtherDevices = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOutOtherDevices>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutOtherDevicesMutationOptions(options), queryClient);
    }

export const verifyCode = (
    codeVerification: CodeVerification,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<SessionToken>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeVerification, signal
    },
      options);
    }




export const getVerifyCodeMutationKey = () => ['verifyCode'] as const;

export const getVerifyCodeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext> => {

const mutationKey = getVerifyCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof verifyCode>>, VerifyCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  verifyCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type VerifyCodeMutationResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>
    export type VerifyCodeMutationBody = CodeVerification
    export type VerifyCodeMutationError = ErrorType<ErrorBody>
    export type VerifyCodeMutationVariables = {data: CodeVerification}

    export const useVerifyCode = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof verifyCode>>,
        TError,
        VerifyCodeMutationVariables,
        TContext
      > => {
      return useMutation(getVerifyCodeMutationOptions(options), queryClient);
    }

export const getBooking = (
    bookingId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingDetail>(
      {url: `/bookings/${encodeURIComponent(String(bookingId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetBookingQueryKey = (bookingId: string,) => {
    const queryKey = [
    `/bookings/${bookingId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getBooking>>, ErrorType<ErrorBody>>;
    }


export const getGetBookingQueryOptions = <TData = Awaited<ReturnType<typeof getBooking>>, TError = ErrorType<ErrorBody>>(bookingId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetBookingQueryKey(bookingId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getBooking>>> = ({ signal }) => getBooking(bookingId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: bookingId !== null && bookingId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> }
}

export type GetBookingQueryResult = NonNullable<Awaited<ReturnType<typeof getBooking>>>
export type GetBookingQueryError = ErrorType<ErrorBody>


export function useGetBooking<TData = Awaited<ReturnType<typeof getBooking>>, TError = ErrorType<ErrorBody>>(
 bookingId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBooking>>,
          TError,
          Awaited<ReturnType<typeof getBooking>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> }
export function useGetBooking<TData = Awaited<ReturnType<typeof getBooking>>, TError = ErrorType<ErrorBody>>(
 bookingId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBooking>>,
          TError,
          Awaited<ReturnType<typeof getBooking>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> }
export function useGetBooking<TData = Awaited<ReturnType<typeof getBooking>>, TError = ErrorType<ErrorBody>>(
 bookingId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> }
export function useGetBooking<TData = Awaited<ReturnType<typeof getBooking>>, TError = ErrorType<ErrorBody>>(
 bookingId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBooking>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> } {

  const queryOptions = getGetBookingQueryOptions(bookingId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBooking>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * The returned status is `rejected` if the booking no longer fits the capacity.
 */
export const approveBooking = (
    bookingId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingState>(
      {url: `/bookings/${encodeURIComponent(String(bookingId))}/approve`, method: 'POST', signal
    },
      options);
    }




export const getApproveBookingMutationKey = () => ['approveBooking'] as const;

export const getApproveBookingMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveBooking>>, TError,ApproveBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof approveBooking>>, TError,ApproveBookingMutationVariables, TContext> => {

const mutationKey = getApproveBookingMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof approveBooking>>, ApproveBookingMutationVariables> = (props) => {
          const {bookingId} = props ?? {};

          return  approveBooking(bookingId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ApproveBookingMutationResult = NonNullable<Awaited<ReturnType<typeof approveBooking>>>

    export type ApproveBookingMutationError = ErrorType<ErrorBody>
    export type ApproveBookingMutationVariables = {bookingId: string}

    /** The returned status is `rejected` if the booking no longer fits the capacity. */
export const useApproveBooking = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveBooking>>, TError,ApproveBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof approveBooking>>,
        TError,
        ApproveBookingMutationVariables,
        TContext
      > => {
      return useMutation(getApproveBookingMutationOptions(options), queryClient);
    }

export const cancelBooking = (
    bookingId: string,
    bookingCancellation: BookingCancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingState>(
      {url: `/bookings/${encodeURIComponent(String(bookingId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bookingCancellation, signal
    },
      options);
    }




export const getCancelBookingMutationKey = () => ['cancelBooking'] as const;

export const getCancelBookingMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelBooking>>, TError,CancelBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelBooking>>, TError,CancelBookingMutationVariables, TContext> => {

const mutationKey = getCancelBookingMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelBooking>>, CancelBookingMutationVariables> = (props) => {
          const {bookingId,data} = props ?? {};

          return  cancelBooking(bookingId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelBookingMutationResult = NonNullable<Awaited<ReturnType<typeof cancelBooking>>>
    export type CancelBookingMutationBody = BookingCancellation
    export type CancelBookingMutationError = ErrorType<ErrorBody>
    export type CancelBookingMutationVariables = {bookingId: string;data: BookingCancellation}

    export const useCancelBooking = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelBooking>>, TError,CancelBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelBooking>>,
        TError,
        CancelBookingMutationVariables,
        TContext
      > => {
      return useMutation(getCancelBookingMutationOptions(options), queryClient);
    }

export const rejectBooking = (
    bookingId: string,
    bookingRejection: BookingRejection,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingState>(
      {url: `/bookings/${encodeURIComponent(String(bookingId))}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bookingRejection, signal
    },
      options);
    }




export const getRejectBookingMutationKey = () => ['rejectBooking'] as const;

export const getRejectBookingMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof rejectBooking>>, TError,RejectBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof rejectBooking>>, TError,RejectBookingMutationVariables, TContext> => {

const mutationKey = getRejectBookingMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof rejectBooking>>, RejectBookingMutationVariables> = (props) => {
          const {bookingId,data} = props ?? {};

          return  rejectBooking(bookingId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RejectBookingMutationResult = NonNullable<Awaited<ReturnType<typeof rejectBooking>>>
    export type RejectBookingMutationBody = BookingRejection
    export type RejectBookingMutationError = ErrorType<ErrorBody>
    export type RejectBookingMutationVariables = {bookingId: string;data: BookingRejection}

    export const useRejectBooking = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof rejectBooking>>, TError,RejectBookingMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof rejectBooking>>,
        TError,
        RejectBookingMutationVariables,
        TContext
      > => {
      return useMutation(getRejectBookingMutationOptions(options), queryClient);
    }

export const getCharge = (
    chargeId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ChargeDetail>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetChargeQueryKey = (chargeId: string,) => {
    const queryKey = [
    `/charges/${chargeId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getCharge>>, ErrorType<ErrorBody>>;
    }


export const getGetChargeQueryOptions = <TData = Awaited<ReturnType<typeof getCharge>>, TError = ErrorType<ErrorBody>>(chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetChargeQueryKey(chargeId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getCharge>>> = ({ signal }) => getCharge(chargeId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: chargeId !== null && chargeId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> }
}

export type GetChargeQueryResult = NonNullable<Awaited<ReturnType<typeof getCharge>>>
export type GetChargeQueryError = ErrorType<ErrorBody>


export function useGetCharge<TData = Awaited<ReturnType<typeof getCharge>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCharge>>,
          TError,
          Awaited<ReturnType<typeof getCharge>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> }
export function useGetCharge<TData = Awaited<ReturnType<typeof getCharge>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCharge>>,
          TError,
          Awaited<ReturnType<typeof getCharge>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> }
export function useGetCharge<TData = Awaited<ReturnType<typeof getCharge>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> }
export function useGetCharge<TData = Awaited<ReturnType<typeof getCharge>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCharge>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> } {

  const queryOptions = getGetChargeQueryOptions(chargeId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCharge>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const cancelCharge = (
    chargeId: string,
    cancellation: Cancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancellation, signal
    },
      options);
    }




export const getCancelChargeMutationKey = () => ['cancelCharge'] as const;

export const getCancelChargeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelCharge>>, TError,CancelChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelCharge>>, TError,CancelChargeMutationVariables, TContext> => {

const mutationKey = getCancelChargeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelCharge>>, CancelChargeMutationVariables> = (props) => {
          const {chargeId,data} = props ?? {};

          return  cancelCharge(chargeId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelChargeMutationResult = NonNullable<Awaited<ReturnType<typeof cancelCharge>>>
    export type CancelChargeMutationBody = Cancellation
    export type CancelChargeMutationError = ErrorType<ErrorBody>
    export type CancelChargeMutationVariables = {chargeId: string;data: Cancellation}

    export const useCancelCharge = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelCharge>>, TError,CancelChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelCharge>>,
        TError,
        CancelChargeMutationVariables,
        TContext
      > => {
      return useMutation(getCancelChargeMutationOptions(options), queryClient);
    }

/**
 * Start an attempt and return its checkout URL or Pix payload. The charge stays open.
 */
export const payCharge = (
    chargeId: string,
    paymentInput: PaymentInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaymentAttempt>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}/pay`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: paymentInput, signal
    },
      options);
    }




export const getPayChargeMutationKey = () => ['payCharge'] as const;

export const getPayChargeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof payCharge>>, TError,PayChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof payCharge>>, TError,PayChargeMutationVariables, TContext> => {

const mutationKey = getPayChargeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof payCharge>>, PayChargeMutationVariables> = (props) => {
          const {chargeId,data} = props ?? {};

          return  payCharge(chargeId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PayChargeMutationResult = NonNullable<Awaited<ReturnType<typeof payCharge>>>
    export type PayChargeMutationBody = PaymentInput
    export type PayChargeMutationError = ErrorType<ErrorBody>
    export type PayChargeMutationVariables = {chargeId: string;data: PaymentInput}

    /** Start an attempt and return its checkout URL or Pix payload. The charge stays open. */
export const usePayCharge = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof payCharge>>, TError,PayChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof payCharge>>,
        TError,
        PayChargeMutationVariables,
        TContext
      > => {
      return useMutation(getPayChargeMutationOptions(options), queryClient);
    }

export const downloadReceipt = (
    chargeId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}/receipt`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadReceiptQueryKey = (chargeId: string,) => {
    const queryKey = [
    `/charges/${chargeId}/receipt`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadReceipt>>, ErrorType<ErrorBody>>;
    }


export const getDownloadReceiptQueryOptions = <TData = Awaited<ReturnType<typeof downloadReceipt>>, TError = ErrorType<ErrorBody>>(chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadReceiptQueryKey(chargeId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadReceipt>>> = ({ signal }) => downloadReceipt(chargeId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: chargeId !== null && chargeId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> }
}

export type DownloadReceiptQueryResult = NonNullable<Awaited<ReturnType<typeof downloadReceipt>>>
export type DownloadReceiptQueryError = ErrorType<ErrorBody>


export function useDownloadReceipt<TData = Awaited<ReturnType<typeof downloadReceipt>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadReceipt>>,
          TError,
          Awaited<ReturnType<typeof downloadReceipt>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> }
export function useDownloadReceipt<TData = Awaited<ReturnType<typeof downloadReceipt>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadReceipt>>,
          TError,
          Awaited<ReturnType<typeof downloadReceipt>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> }
export function useDownloadReceipt<TData = Awaited<ReturnType<typeof downloadReceipt>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> }
export function useDownloadReceipt<TData = Awaited<ReturnType<typeof downloadReceipt>>, TError = ErrorType<ErrorBody>>(
 chargeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> } {

  const queryOptions = getDownloadReceiptQueryOptions(chargeId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadReceipt>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const settleCharge = (
    chargeId: string,
    settlement: Settlement,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}/settle`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: settlement, signal
    },
      options);
    }




export const getSettleChargeMutationKey = () => ['settleCharge'] as const;

export const getSettleChargeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof settleCharge>>, TError,SettleChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof settleCharge>>, TError,SettleChargeMutationVariables, TContext> => {

const mutationKey = getSettleChargeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof settleCharge>>, SettleChargeMutationVariables> = (props) => {
          const {chargeId,data} = props ?? {};

          return  settleCharge(chargeId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SettleChargeMutationResult = NonNullable<Awaited<ReturnType<typeof settleCharge>>>
    export type SettleChargeMutationBody = Settlement
    export type SettleChargeMutationError = ErrorType<ErrorBody>
    export type SettleChargeMutationVariables = {chargeId: string;data: Settlement}

    export const useSettleCharge = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof settleCharge>>, TError,SettleChargeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof settleCharge>>,
        TError,
        SettleChargeMutationVariables,
        TContext
      > => {
      return useMutation(getSettleChargeMutationOptions(options), queryClient);
    }

export const waiveLateFee = (
    chargeId: string,
    cancellation: Cancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/charges/${encodeURIComponent(String(chargeId))}/waiver`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancellation, signal
    },
      options);
    }




export const getWaiveLateFeeMutationKey = () => ['waiveLateFee'] as const;

export const getWaiveLateFeeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof waiveLateFee>>, TError,WaiveLateFeeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof waiveLateFee>>, TError,WaiveLateFeeMutationVariables, TContext> => {

const mutationKey = getWaiveLateFeeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof waiveLateFee>>, WaiveLateFeeMutationVariables> = (props) => {
          const {chargeId,data} = props ?? {};

          return  waiveLateFee(chargeId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type WaiveLateFeeMutationResult = NonNullable<Awaited<ReturnType<typeof waiveLateFee>>>
    export type WaiveLateFeeMutationBody = Cancellation
    export type WaiveLateFeeMutationError = ErrorType<ErrorBody>
    export type WaiveLateFeeMutationVariables = {chargeId: string;data: Cancellation}

    export const useWaiveLateFee = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof waiveLateFee>>, TError,WaiveLateFeeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof waiveLateFee>>,
        TError,
        WaiveLateFeeMutationVariables,
        TContext
      > => {
      return useMutation(getWaiveLateFeeMutationOptions(options), queryClient);
    }

export const deletePostComment = (
    commentId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/comments/${encodeURIComponent(String(commentId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeletePostCommentMutationKey = () => ['deletePostComment'] as const;

export const getDeletePostCommentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePostComment>>, TError,DeletePostCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePostComment>>, TError,DeletePostCommentMutationVariables, TContext> => {

const mutationKey = getDeletePostCommentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePostComment>>, DeletePostCommentMutationVariables> = (props) => {
          const {commentId} = props ?? {};

          return  deletePostComment(commentId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePostCommentMutationResult = NonNullable<Awaited<ReturnType<typeof deletePostComment>>>

    export type DeletePostCommentMutationError = ErrorType<ErrorBody>
    export type DeletePostCommentMutationVariables = {commentId: string}

    export const useDeletePostComment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePostComment>>, TError,DeletePostCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePostComment>>,
        TError,
        DeletePostCommentMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePostCommentMutationOptions(options), queryClient);
    }

export const createCondo = (
    condoInput: CondoInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CondoDetail>(
      {url: `/condos`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: condoInput, signal
    },
      options);
    }




export const getCreateCondoMutationKey = () => ['createCondo'] as const;

export const getCreateCondoMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createCondo>>, TError,CreateCondoMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createCondo>>, TError,CreateCondoMutationVariables, TContext> => {

const mutationKey = getCreateCondoMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createCondo>>, CreateCondoMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createCondo(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateCondoMutationResult = NonNullable<Awaited<ReturnType<typeof createCondo>>>
    export type CreateCondoMutationBody = CondoInput
    export type CreateCondoMutationError = ErrorType<ErrorBody>
    export type CreateCondoMutationVariables = {data: CondoInput}

    export const useCreateCondo = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createCondo>>, TError,CreateCondoMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createCondo>>,
        TError,
        CreateCondoMutationVariables,
        TContext
      > => {
      return useMutation(getCreateCondoMutationOptions(options), queryClient);
    }

export const getCondo = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CondoDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetCondoQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getCondo>>, ErrorType<ErrorBody>>;
    }


export const getGetCondoQueryOptions = <TData = Awaited<ReturnType<typeof getCondo>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetCondoQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getCondo>>> = ({ signal }) => getCondo(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> }
}

export type GetCondoQueryResult = NonNullable<Awaited<ReturnType<typeof getCondo>>>
export type GetCondoQueryError = ErrorType<ErrorBody>


export function useGetCondo<TData = Awaited<ReturnType<typeof getCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCondo>>,
          TError,
          Awaited<ReturnType<typeof getCondo>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> }
export function useGetCondo<TData = Awaited<ReturnType<typeof getCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCondo>>,
          TError,
          Awaited<ReturnType<typeof getCondo>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> }
export function useGetCondo<TData = Awaited<ReturnType<typeof getCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> }
export function useGetCondo<TData = Awaited<ReturnType<typeof getCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> } {

  const queryOptions = getGetCondoQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCondo>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateCondo = (
    condoId: string,
    condoUpdate: CondoUpdate,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CondoDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: condoUpdate, signal
    },
      options);
    }




export const getUpdateCondoMutationKey = () => ['updateCondo'] as const;

export const getUpdateCondoMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateCondo>>, TError,UpdateCondoMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateCondo>>, TError,UpdateCondoMutationVariables, TContext> => {

const mutationKey = getUpdateCondoMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateCondo>>, UpdateCondoMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  updateCondo(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateCondoMutationResult = NonNullable<Awaited<ReturnType<typeof updateCondo>>>
    export type UpdateCondoMutationBody = CondoUpdate
    export type UpdateCondoMutationError = ErrorType<ErrorBody>
    export type UpdateCondoMutationVariables = {condoId: string;data: CondoUpdate}

    export const useUpdateCondo = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateCondo>>, TError,UpdateCondoMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateCondo>>,
        TError,
        UpdateCondoMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateCondoMutationOptions(options), queryClient);
    }

export const listAgenda = (
    condoId: string,
    params: ListAgendaParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/agenda`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListAgendaInfiniteQueryKey = (condoId: string,
    params?: ListAgendaParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/agenda`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListAgendaQueryKey = (condoId: string,
    params?: ListAgendaParams,) => {
    const queryKey = [
    `/condos/${condoId}/agenda`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listAgenda>>, ErrorType<ErrorBody>>;
    }


export const getListAgendaInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAgendaInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAgenda>>, QueryKey, ListAgendaParams['cursor']> = ({ signal, pageParam }) => listAgenda(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> }
}

export type ListAgendaInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listAgenda>>>
export type ListAgendaInfiniteQueryError = ErrorType<ErrorBody>


export function useListAgendaInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAgenda>>,
          TError,
          Awaited<ReturnType<typeof listAgenda>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> }
export function useListAgendaInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAgenda>>,
          TError,
          Awaited<ReturnType<typeof listAgenda>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> }
export function useListAgendaInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> }
export function useListAgendaInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData, QueryKey, ListAgendaParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> } {

  const queryOptions = getListAgendaInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAgenda>>, ListAgendaParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListAgendaQueryOptions = <TData = Awaited<ReturnType<typeof listAgenda>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAgendaQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAgenda>>> = ({ signal }) => listAgenda(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> }
}

export type ListAgendaQueryResult = NonNullable<Awaited<ReturnType<typeof listAgenda>>>
export type ListAgendaQueryError = ErrorType<ErrorBody>


export function useListAgenda<TData = Awaited<ReturnType<typeof listAgenda>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAgenda>>,
          TError,
          Awaited<ReturnType<typeof listAgenda>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> }
export function useListAgenda<TData = Awaited<ReturnType<typeof listAgenda>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAgenda>>,
          TError,
          Awaited<ReturnType<typeof listAgenda>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> }
export function useListAgenda<TData = Awaited<ReturnType<typeof listAgenda>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> }
export function useListAgenda<TData = Awaited<ReturnType<typeof listAgenda>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: ListAgendaParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAgenda>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> } {

  const queryOptions = getListAgendaQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAgenda>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listAmenities = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityList>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/amenities`, method: 'GET', signal
    },
      options);
    }




export const getListAmenitiesQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/amenities`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listAmenities>>, ErrorType<ErrorBody>>;
    }


export const getListAmenitiesQueryOptions = <TData = Awaited<ReturnType<typeof listAmenities>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAmenitiesQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAmenities>>> = ({ signal }) => listAmenities(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> }
}

export type ListAmenitiesQueryResult = NonNullable<Awaited<ReturnType<typeof listAmenities>>>
export type ListAmenitiesQueryError = ErrorType<ErrorBody>


export function useListAmenities<TData = Awaited<ReturnType<typeof listAmenities>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenities>>,
          TError,
          Awaited<ReturnType<typeof listAmenities>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> }
export function useListAmenities<TData = Awaited<ReturnType<typeof listAmenities>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAmenities>>,
          TError,
          Awaited<ReturnType<typeof listAmenities>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> }
export function useListAmenities<TData = Awaited<ReturnType<typeof listAmenities>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> }
export function useListAmenities<TData = Awaited<ReturnType<typeof listAmenities>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAmenities>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> } {

  const queryOptions = getListAmenitiesQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAmenities>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createAmenity = (
    condoId: string,
    amenityInput: AmenityInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AmenityDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/amenities`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: amenityInput, signal
    },
      options);
    }




export const getCreateAmenityMutationKey = () => ['createAmenity'] as const;

export const getCreateAmenityMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAmenity>>, TError,CreateAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createAmenity>>, TError,CreateAmenityMutationVariables, TContext> => {

const mutationKey = getCreateAmenityMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createAmenity>>, CreateAmenityMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  createAmenity(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateAmenityMutationResult = NonNullable<Awaited<ReturnType<typeof createAmenity>>>
    export type CreateAmenityMutationBody = AmenityInput
    export type CreateAmenityMutationError = ErrorType<ErrorBody>
    export type CreateAmenityMutationVariables = {condoId: string;data: AmenityInput}

    export const useCreateAmenity = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAmenity>>, TError,CreateAmenityMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createAmenity>>,
        TError,
        CreateAmenityMutationVariables,
        TContext
      > => {
      return useMutation(getCreateAmenityMutationOptions(options), queryClient);
    }

export const listAuditEntries = (
    condoId: string,
    params?: ListAuditEntriesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AuditLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/audit-entries`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListAuditEntriesInfiniteQueryKey = (condoId: string,
    params?: ListAuditEntriesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/audit-entries`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListAuditEntriesQueryKey = (condoId: string,
    params?: ListAuditEntriesParams,) => {
    const queryKey = [
    `/condos/${condoId}/audit-entries`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listAuditEntries>>, ErrorType<ErrorBody>>;
    }


export const getListAuditEntriesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAuditEntriesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAuditEntries>>, QueryKey, ListAuditEntriesParams['cursor']> = ({ signal, pageParam }) => listAuditEntries(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> }
}

export type ListAuditEntriesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type ListAuditEntriesInfiniteQueryError = ErrorType<ErrorBody>


export function useListAuditEntriesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListAuditEntriesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAuditEntries>>,
          TError,
          Awaited<ReturnType<typeof listAuditEntries>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> }
export function useListAuditEntriesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAuditEntries>>,
          TError,
          Awaited<ReturnType<typeof listAuditEntries>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> }
export function useListAuditEntriesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> }
export function useListAuditEntriesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData, QueryKey, ListAuditEntriesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> } {

  const queryOptions = getListAuditEntriesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listAuditEntries>>, ListAuditEntriesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListAuditEntriesQueryOptions = <TData = Awaited<ReturnType<typeof listAuditEntries>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAuditEntriesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAuditEntries>>> = ({ signal }) => listAuditEntries(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> }
}

export type ListAuditEntriesQueryResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type ListAuditEntriesQueryError = ErrorType<ErrorBody>


export function useListAuditEntries<TData = Awaited<ReturnType<typeof listAuditEntries>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListAuditEntriesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAuditEntries>>,
          TError,
          Awaited<ReturnType<typeof listAuditEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> }
export function useListAuditEntries<TData = Awaited<ReturnType<typeof listAuditEntries>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAuditEntries>>,
          TError,
          Awaited<ReturnType<typeof listAuditEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> }
export function useListAuditEntries<TData = Awaited<ReturnType<typeof listAuditEntries>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> }
export function useListAuditEntries<TData = Awaited<ReturnType<typeof listAuditEntries>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListAuditEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAuditEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> } {

  const queryOptions = getListAuditEntriesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listAuditEntries>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first.
 */
export const listBookings = (
    condoId: string,
    params?: ListBookingsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/bookings`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListBookingsInfiniteQueryKey = (condoId: string,
    params?: ListBookingsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/bookings`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListBookingsQueryKey = (condoId: string,
    params?: ListBookingsParams,) => {
    const queryKey = [
    `/condos/${condoId}/bookings`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listBookings>>, ErrorType<ErrorBody>>;
    }


export const getListBookingsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListBookingsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listBookings>>, QueryKey, ListBookingsParams['cursor']> = ({ signal, pageParam }) => listBookings(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> }
}

export type ListBookingsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listBookings>>>
export type ListBookingsInfiniteQueryError = ErrorType<ErrorBody>


/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListBookingsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBookings>>,
          TError,
          Awaited<ReturnType<typeof listBookings>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBookings>>,
          TError,
          Awaited<ReturnType<typeof listBookings>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData, QueryKey, ListBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> } {

  const queryOptions = getListBookingsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listBookings>>, ListBookingsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListBookingsQueryOptions = <TData = Awaited<ReturnType<typeof listBookings>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListBookingsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listBookings>>> = ({ signal }) => listBookings(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> }
}

export type ListBookingsQueryResult = NonNullable<Awaited<ReturnType<typeof listBookings>>>
export type ListBookingsQueryError = ErrorType<ErrorBody>


/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookings<TData = Awaited<ReturnType<typeof listBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListBookingsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBookings>>,
          TError,
          Awaited<ReturnType<typeof listBookings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookings<TData = Awaited<ReturnType<typeof listBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBookings>>,
          TError,
          Awaited<ReturnType<typeof listBookings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookings<TData = Awaited<ReturnType<typeof listBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> }
/** List the caller's own bookings. Upcoming ones are pending or confirmed, soonest first. */
export function useListBookings<TData = Awaited<ReturnType<typeof listBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> } {

  const queryOptions = getListBookingsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBookings>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getBudget = (
    condoId: string,
    params: GetBudgetParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AnnualBudget>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/budget`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetBudgetQueryKey = (condoId: string,
    params?: GetBudgetParams,) => {
    const queryKey = [
    `/condos/${condoId}/budget`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getBudget>>, ErrorType<ErrorBody>>;
    }


export const getGetBudgetQueryOptions = <TData = Awaited<ReturnType<typeof getBudget>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: GetBudgetParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetBudgetQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getBudget>>> = ({ signal }) => getBudget(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> }
}

export type GetBudgetQueryResult = NonNullable<Awaited<ReturnType<typeof getBudget>>>
export type GetBudgetQueryError = ErrorType<ErrorBody>


export function useGetBudget<TData = Awaited<ReturnType<typeof getBudget>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetBudgetParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBudget>>,
          TError,
          Awaited<ReturnType<typeof getBudget>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> }
export function useGetBudget<TData = Awaited<ReturnType<typeof getBudget>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetBudgetParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBudget>>,
          TError,
          Awaited<ReturnType<typeof getBudget>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> }
export function useGetBudget<TData = Awaited<ReturnType<typeof getBudget>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetBudgetParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> }
export function useGetBudget<TData = Awaited<ReturnType<typeof getBudget>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetBudgetParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBudget>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> } {

  const queryOptions = getGetBudgetQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getBudget>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const saveBudget = (
    condoId: string,
    budgetInput: BudgetInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/budget`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: budgetInput, signal
    },
      options);
    }




export const getSaveBudgetMutationKey = () => ['saveBudget'] as const;

export const getSaveBudgetMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveBudget>>, TError,SaveBudgetMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveBudget>>, TError,SaveBudgetMutationVariables, TContext> => {

const mutationKey = getSaveBudgetMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveBudget>>, SaveBudgetMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  saveBudget(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SaveBudgetMutationResult = NonNullable<Awaited<ReturnType<typeof saveBudget>>>
    export type SaveBudgetMutationBody = BudgetInput
    export type SaveBudgetMutationError = ErrorType<ErrorBody>
    export type SaveBudgetMutationVariables = {condoId: string;data: BudgetInput}

    export const useSaveBudget = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveBudget>>, TError,SaveBudgetMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveBudget>>,
        TError,
        SaveBudgetMutationVariables,
        TContext
      > => {
      return useMutation(getSaveBudgetMutationOptions(options), queryClient);
    }

export const listCharges = (
    condoId: string,
    params?: ListChargesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ChargeLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/charges`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListChargesInfiniteQueryKey = (condoId: string,
    params?: ListChargesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/charges`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListChargesQueryKey = (condoId: string,
    params?: ListChargesParams,) => {
    const queryKey = [
    `/condos/${condoId}/charges`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listCharges>>, ErrorType<ErrorBody>>;
    }


export const getListChargesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListChargesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCharges>>, QueryKey, ListChargesParams['cursor']> = ({ signal, pageParam }) => listCharges(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> }
}

export type ListChargesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listCharges>>>
export type ListChargesInfiniteQueryError = ErrorType<ErrorBody>


export function useListChargesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListChargesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCharges>>,
          TError,
          Awaited<ReturnType<typeof listCharges>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> }
export function useListChargesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCharges>>,
          TError,
          Awaited<ReturnType<typeof listCharges>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> }
export function useListChargesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> }
export function useListChargesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData, QueryKey, ListChargesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> } {

  const queryOptions = getListChargesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listCharges>>, ListChargesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListChargesQueryOptions = <TData = Awaited<ReturnType<typeof listCharges>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListChargesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCharges>>> = ({ signal }) => listCharges(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> }
}

export type ListChargesQueryResult = NonNullable<Awaited<ReturnType<typeof listCharges>>>
export type ListChargesQueryError = ErrorType<ErrorBody>


export function useListCharges<TData = Awaited<ReturnType<typeof listCharges>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListChargesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCharges>>,
          TError,
          Awaited<ReturnType<typeof listCharges>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> }
export function useListCharges<TData = Awaited<ReturnType<typeof listCharges>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCharges>>,
          TError,
          Awaited<ReturnType<typeof listCharges>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> }
export function useListCharges<TData = Awaited<ReturnType<typeof listCharges>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> }
export function useListCharges<TData = Awaited<ReturnType<typeof listCharges>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListChargesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCharges>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> } {

  const queryOptions = getListChargesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listCharges>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const chargeUnit = (
    condoId: string,
    unitChargeInput: UnitChargeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<IssuedCharges>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/charges`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: unitChargeInput, signal
    },
      options);
    }




export const getChargeUnitMutationKey = () => ['chargeUnit'] as const;

export const getChargeUnitMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof chargeUnit>>, TError,ChargeUnitMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof chargeUnit>>, TError,ChargeUnitMutationVariables, TContext> => {

const mutationKey = getChargeUnitMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof chargeUnit>>, ChargeUnitMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  chargeUnit(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ChargeUnitMutationResult = NonNullable<Awaited<ReturnType<typeof chargeUnit>>>
    export type ChargeUnitMutationBody = UnitChargeInput
    export type ChargeUnitMutationError = ErrorType<ErrorBody>
    export type ChargeUnitMutationVariables = {condoId: string;data: UnitChargeInput}

    export const useChargeUnit = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof chargeUnit>>, TError,ChargeUnitMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof chargeUnit>>,
        TError,
        ChargeUnitMutationVariables,
        TContext
      > => {
      return useMutation(getChargeUnitMutationOptions(options), queryClient);
    }

export const listContracts = (
    condoId: string,
    params?: ListContractsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ContractLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/contracts`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListContractsInfiniteQueryKey = (condoId: string,
    params?: ListContractsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/contracts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListContractsQueryKey = (condoId: string,
    params?: ListContractsParams,) => {
    const queryKey = [
    `/condos/${condoId}/contracts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listContracts>>, ErrorType<ErrorBody>>;
    }


export const getListContractsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListContractsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listContracts>>, QueryKey, ListContractsParams['cursor']> = ({ signal, pageParam }) => listContracts(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> }
}

export type ListContractsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listContracts>>>
export type ListContractsInfiniteQueryError = ErrorType<ErrorBody>


export function useListContractsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListContractsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listContracts>>,
          TError,
          Awaited<ReturnType<typeof listContracts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> }
export function useListContractsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listContracts>>,
          TError,
          Awaited<ReturnType<typeof listContracts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> }
export function useListContractsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> }
export function useListContractsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData, QueryKey, ListContractsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> } {

  const queryOptions = getListContractsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listContracts>>, ListContractsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListContractsQueryOptions = <TData = Awaited<ReturnType<typeof listContracts>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListContractsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listContracts>>> = ({ signal }) => listContracts(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> }
}

export type ListContractsQueryResult = NonNullable<Awaited<ReturnType<typeof listContracts>>>
export type ListContractsQueryError = ErrorType<ErrorBody>


export function useListContracts<TData = Awaited<ReturnType<typeof listContracts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListContractsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listContracts>>,
          TError,
          Awaited<ReturnType<typeof listContracts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> }
export function useListContracts<TData = Awaited<ReturnType<typeof listContracts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listContracts>>,
          TError,
          Awaited<ReturnType<typeof listContracts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> }
export function useListContracts<TData = Awaited<ReturnType<typeof listContracts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> }
export function useListContracts<TData = Awaited<ReturnType<typeof listContracts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListContractsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listContracts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> } {

  const queryOptions = getListContractsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listContracts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createContract = (
    condoId: string,
    contractInput: ContractInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ContractLine>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/contracts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: contractInput, signal
    },
      options);
    }




export const getCreateContractMutationKey = () => ['createContract'] as const;

export const getCreateContractMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createContract>>, TError,CreateContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createContract>>, TError,CreateContractMutationVariables, TContext> => {

const mutationKey = getCreateContractMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createContract>>, CreateContractMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  createContract(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateContractMutationResult = NonNullable<Awaited<ReturnType<typeof createContract>>>
    export type CreateContractMutationBody = ContractInput
    export type CreateContractMutationError = ErrorType<ErrorBody>
    export type CreateContractMutationVariables = {condoId: string;data: ContractInput}

    export const useCreateContract = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createContract>>, TError,CreateContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createContract>>,
        TError,
        CreateContractMutationVariables,
        TContext
      > => {
      return useMutation(getCreateContractMutationOptions(options), queryClient);
    }

export const getCostComparison = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CostComparison>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/cost-comparison`, method: 'GET', signal
    },
      options);
    }




export const getGetCostComparisonQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/cost-comparison`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getCostComparison>>, ErrorType<ErrorBody>>;
    }


export const getGetCostComparisonQueryOptions = <TData = Awaited<ReturnType<typeof getCostComparison>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetCostComparisonQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getCostComparison>>> = ({ signal }) => getCostComparison(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> }
}

export type GetCostComparisonQueryResult = NonNullable<Awaited<ReturnType<typeof getCostComparison>>>
export type GetCostComparisonQueryError = ErrorType<ErrorBody>


export function useGetCostComparison<TData = Awaited<ReturnType<typeof getCostComparison>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCostComparison>>,
          TError,
          Awaited<ReturnType<typeof getCostComparison>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> }
export function useGetCostComparison<TData = Awaited<ReturnType<typeof getCostComparison>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCostComparison>>,
          TError,
          Awaited<ReturnType<typeof getCostComparison>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> }
export function useGetCostComparison<TData = Awaited<ReturnType<typeof getCostComparison>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> }
export function useGetCostComparison<TData = Awaited<ReturnType<typeof getCostComparison>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCostComparison>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> } {

  const queryOptions = getGetCostComparisonQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getCostComparison>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const setComparisonConsent = (
    condoId: string,
    comparisonSetting: ComparisonSetting,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/cost-comparison`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: comparisonSetting, signal
    },
      options);
    }




export const getSetComparisonConsentMutationKey = () => ['setComparisonConsent'] as const;

export const getSetComparisonConsentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setComparisonConsent>>, TError,SetComparisonConsentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setComparisonConsent>>, TError,SetComparisonConsentMutationVariables, TContext> => {

const mutationKey = getSetComparisonConsentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setComparisonConsent>>, SetComparisonConsentMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  setComparisonConsent(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetComparisonConsentMutationResult = NonNullable<Awaited<ReturnType<typeof setComparisonConsent>>>
    export type SetComparisonConsentMutationBody = ComparisonSetting
    export type SetComparisonConsentMutationError = ErrorType<ErrorBody>
    export type SetComparisonConsentMutationVariables = {condoId: string;data: ComparisonSetting}

    export const useSetComparisonConsent = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setComparisonConsent>>, TError,SetComparisonConsentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setComparisonConsent>>,
        TError,
        SetComparisonConsentMutationVariables,
        TContext
      > => {
      return useMutation(getSetComparisonConsentMutationOptions(options), queryClient);
    }

export const importDebts = (
    condoId: string,
    debtImport: DebtImport,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<DebtImportResult>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/debt-imports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: debtImport, signal
    },
      options);
    }




export const getImportDebtsMutationKey = () => ['importDebts'] as const;

export const getImportDebtsMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof importDebts>>, TError,ImportDebtsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof importDebts>>, TError,ImportDebtsMutationVariables, TContext> => {

const mutationKey = getImportDebtsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof importDebts>>, ImportDebtsMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  importDebts(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ImportDebtsMutationResult = NonNullable<Awaited<ReturnType<typeof importDebts>>>
    export type ImportDebtsMutationBody = DebtImport
    export type ImportDebtsMutationError = ErrorType<ErrorBody>
    export type ImportDebtsMutationVariables = {condoId: string;data: DebtImport}

    export const useImportDebts = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof importDebts>>, TError,ImportDebtsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof importDebts>>,
        TError,
        ImportDebtsMutationVariables,
        TContext
      > => {
      return useMutation(getImportDebtsMutationOptions(options), queryClient);
    }

export const previewDebtFile = (
    condoId: string,
    previewDebtFileBody: PreviewDebtFileBody,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`file`, previewDebtFileBody.file);

      return sendRequest<DebtPreview>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/debt-imports/preview`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getPreviewDebtFileMutationKey = () => ['previewDebtFile'] as const;

export const getPreviewDebtFileMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewDebtFile>>, TError,PreviewDebtFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewDebtFile>>, TError,PreviewDebtFileMutationVariables, TContext> => {

const mutationKey = getPreviewDebtFileMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewDebtFile>>, PreviewDebtFileMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  previewDebtFile(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewDebtFileMutationResult = NonNullable<Awaited<ReturnType<typeof previewDebtFile>>>
    export type PreviewDebtFileMutationBody = PreviewDebtFileBody
    export type PreviewDebtFileMutationError = ErrorType<ErrorBody>
    export type PreviewDebtFileMutationVariables = {condoId: string;data: PreviewDebtFileBody}

    export const usePreviewDebtFile = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewDebtFile>>, TError,PreviewDebtFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewDebtFile>>,
        TError,
        PreviewDebtFileMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewDebtFileMutationOptions(options), queryClient);
    }

export const listExpenseDrafts = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseDraftItems>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expense-drafts`, method: 'GET', signal
    },
      options);
    }




export const getListExpenseDraftsQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/expense-drafts`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, ErrorType<ErrorBody>>;
    }


export const getListExpenseDraftsQueryOptions = <TData = Awaited<ReturnType<typeof listExpenseDrafts>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListExpenseDraftsQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listExpenseDrafts>>> = ({ signal }) => listExpenseDrafts(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> }
}

export type ListExpenseDraftsQueryResult = NonNullable<Awaited<ReturnType<typeof listExpenseDrafts>>>
export type ListExpenseDraftsQueryError = ErrorType<ErrorBody>


export function useListExpenseDrafts<TData = Awaited<ReturnType<typeof listExpenseDrafts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenseDrafts>>,
          TError,
          Awaited<ReturnType<typeof listExpenseDrafts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> }
export function useListExpenseDrafts<TData = Awaited<ReturnType<typeof listExpenseDrafts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenseDrafts>>,
          TError,
          Awaited<ReturnType<typeof listExpenseDrafts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> }
export function useListExpenseDrafts<TData = Awaited<ReturnType<typeof listExpenseDrafts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> }
export function useListExpenseDrafts<TData = Awaited<ReturnType<typeof listExpenseDrafts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenseDrafts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> } {

  const queryOptions = getListExpenseDraftsQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenseDrafts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const applyExpenseImport = (
    condoId: string,
    expenseImportInput: ExpenseImportInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseTotal>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expense-imports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: expenseImportInput, signal
    },
      options);
    }




export const getApplyExpenseImportMutationKey = () => ['applyExpenseImport'] as const;

export const getApplyExpenseImportMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof applyExpenseImport>>, TError,ApplyExpenseImportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof applyExpenseImport>>, TError,ApplyExpenseImportMutationVariables, TContext> => {

const mutationKey = getApplyExpenseImportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof applyExpenseImport>>, ApplyExpenseImportMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  applyExpenseImport(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ApplyExpenseImportMutationResult = NonNullable<Awaited<ReturnType<typeof applyExpenseImport>>>
    export type ApplyExpenseImportMutationBody = ExpenseImportInput
    export type ApplyExpenseImportMutationError = ErrorType<ErrorBody>
    export type ApplyExpenseImportMutationVariables = {condoId: string;data: ExpenseImportInput}

    export const useApplyExpenseImport = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof applyExpenseImport>>, TError,ApplyExpenseImportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof applyExpenseImport>>,
        TError,
        ApplyExpenseImportMutationVariables,
        TContext
      > => {
      return useMutation(getApplyExpenseImportMutationOptions(options), queryClient);
    }

export const previewExpenseImport = (
    condoId: string,
    previewExpenseImportBody: PreviewExpenseImportBody,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`file`, previewExpenseImportBody.file);

      return sendRequest<ExpenseImportPreview>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expense-imports/preview`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getPreviewExpenseImportMutationKey = () => ['previewExpenseImport'] as const;

export const getPreviewExpenseImportMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewExpenseImport>>, TError,PreviewExpenseImportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewExpenseImport>>, TError,PreviewExpenseImportMutationVariables, TContext> => {

const mutationKey = getPreviewExpenseImportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewExpenseImport>>, PreviewExpenseImportMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  previewExpenseImport(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewExpenseImportMutationResult = NonNullable<Awaited<ReturnType<typeof previewExpenseImport>>>
    export type PreviewExpenseImportMutationBody = PreviewExpenseImportBody
    export type PreviewExpenseImportMutationError = ErrorType<ErrorBody>
    export type PreviewExpenseImportMutationVariables = {condoId: string;data: PreviewExpenseImportBody}

    export const usePreviewExpenseImport = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewExpenseImport>>, TError,PreviewExpenseImportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewExpenseImport>>,
        TError,
        PreviewExpenseImportMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewExpenseImportMutationOptions(options), queryClient);
    }

export const getExpenseTotal = (
    condoId: string,
    params?: GetExpenseTotalParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseTotal>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expense-total`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetExpenseTotalInfiniteQueryKey = (condoId: string,
    params?: GetExpenseTotalParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/expense-total`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getGetExpenseTotalQueryKey = (condoId: string,
    params?: GetExpenseTotalParams,) => {
    const queryKey = [
    `/condos/${condoId}/expense-total`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getExpenseTotal>>, ErrorType<ErrorBody>>;
    }


export const getGetExpenseTotalInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetExpenseTotalInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getExpenseTotal>>, QueryKey, GetExpenseTotalParams['cursor']> = ({ signal, pageParam }) => getExpenseTotal(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> }
}

export type GetExpenseTotalInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof getExpenseTotal>>>
export type GetExpenseTotalInfiniteQueryError = ErrorType<ErrorBody>


export function useGetExpenseTotalInfinite<TData = InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  GetExpenseTotalParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpenseTotal>>,
          TError,
          Awaited<ReturnType<typeof getExpenseTotal>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> }
export function useGetExpenseTotalInfinite<TData = InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpenseTotal>>,
          TError,
          Awaited<ReturnType<typeof getExpenseTotal>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> }
export function useGetExpenseTotalInfinite<TData = InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> }
export function useGetExpenseTotalInfinite<TData = InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData, QueryKey, GetExpenseTotalParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> } {

  const queryOptions = getGetExpenseTotalInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof getExpenseTotal>>, GetExpenseTotalParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getGetExpenseTotalQueryOptions = <TData = Awaited<ReturnType<typeof getExpenseTotal>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetExpenseTotalQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getExpenseTotal>>> = ({ signal }) => getExpenseTotal(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> }
}

export type GetExpenseTotalQueryResult = NonNullable<Awaited<ReturnType<typeof getExpenseTotal>>>
export type GetExpenseTotalQueryError = ErrorType<ErrorBody>


export function useGetExpenseTotal<TData = Awaited<ReturnType<typeof getExpenseTotal>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  GetExpenseTotalParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpenseTotal>>,
          TError,
          Awaited<ReturnType<typeof getExpenseTotal>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> }
export function useGetExpenseTotal<TData = Awaited<ReturnType<typeof getExpenseTotal>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpenseTotal>>,
          TError,
          Awaited<ReturnType<typeof getExpenseTotal>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> }
export function useGetExpenseTotal<TData = Awaited<ReturnType<typeof getExpenseTotal>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> }
export function useGetExpenseTotal<TData = Awaited<ReturnType<typeof getExpenseTotal>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetExpenseTotalParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpenseTotal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> } {

  const queryOptions = getGetExpenseTotalQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpenseTotal>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listExpenses = (
    condoId: string,
    params?: ListExpensesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expenses`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListExpensesInfiniteQueryKey = (condoId: string,
    params?: ListExpensesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/expenses`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListExpensesQueryKey = (condoId: string,
    params?: ListExpensesParams,) => {
    const queryKey = [
    `/condos/${condoId}/expenses`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listExpenses>>, ErrorType<ErrorBody>>;
    }


export const getListExpensesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListExpensesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listExpenses>>, QueryKey, ListExpensesParams['cursor']> = ({ signal, pageParam }) => listExpenses(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> }
}

export type ListExpensesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listExpenses>>>
export type ListExpensesInfiniteQueryError = ErrorType<ErrorBody>


export function useListExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListExpensesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenses>>,
          TError,
          Awaited<ReturnType<typeof listExpenses>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> }
export function useListExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenses>>,
          TError,
          Awaited<ReturnType<typeof listExpenses>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> }
export function useListExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> }
export function useListExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData, QueryKey, ListExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> } {

  const queryOptions = getListExpensesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listExpenses>>, ListExpensesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListExpensesQueryOptions = <TData = Awaited<ReturnType<typeof listExpenses>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListExpensesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listExpenses>>> = ({ signal }) => listExpenses(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> }
}

export type ListExpensesQueryResult = NonNullable<Awaited<ReturnType<typeof listExpenses>>>
export type ListExpensesQueryError = ErrorType<ErrorBody>


export function useListExpenses<TData = Awaited<ReturnType<typeof listExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListExpensesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenses>>,
          TError,
          Awaited<ReturnType<typeof listExpenses>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> }
export function useListExpenses<TData = Awaited<ReturnType<typeof listExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listExpenses>>,
          TError,
          Awaited<ReturnType<typeof listExpenses>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> }
export function useListExpenses<TData = Awaited<ReturnType<typeof listExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> }
export function useListExpenses<TData = Awaited<ReturnType<typeof listExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> } {

  const queryOptions = getListExpensesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listExpenses>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const recordExpense = (
    condoId: string,
    expenseInput: ExpenseInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expenses`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: expenseInput, signal
    },
      options);
    }




export const getRecordExpenseMutationKey = () => ['recordExpense'] as const;

export const getRecordExpenseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordExpense>>, TError,RecordExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordExpense>>, TError,RecordExpenseMutationVariables, TContext> => {

const mutationKey = getRecordExpenseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordExpense>>, RecordExpenseMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  recordExpense(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordExpenseMutationResult = NonNullable<Awaited<ReturnType<typeof recordExpense>>>
    export type RecordExpenseMutationBody = ExpenseInput
    export type RecordExpenseMutationError = ErrorType<ErrorBody>
    export type RecordExpenseMutationVariables = {condoId: string;data: ExpenseInput}

    export const useRecordExpense = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordExpense>>, TError,RecordExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordExpense>>,
        TError,
        RecordExpenseMutationVariables,
        TContext
      > => {
      return useMutation(getRecordExpenseMutationOptions(options), queryClient);
    }

export const exportExpenses = (
    condoId: string,
    params?: ExportExpensesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/expenses.csv`, method: 'GET',
        params,
        responseType: 'blob', signal
    },
      options);
    }




export const getExportExpensesInfiniteQueryKey = (condoId: string,
    params?: ExportExpensesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/expenses.csv`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getExportExpensesQueryKey = (condoId: string,
    params?: ExportExpensesParams,) => {
    const queryKey = [
    `/condos/${condoId}/expenses.csv`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof exportExpenses>>, ErrorType<ErrorBody>>;
    }


export const getExportExpensesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportExpensesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportExpenses>>, QueryKey, ExportExpensesParams['cursor']> = ({ signal, pageParam }) => exportExpenses(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> }
}

export type ExportExpensesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof exportExpenses>>>
export type ExportExpensesInfiniteQueryError = ErrorType<ErrorBody>


export function useExportExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ExportExpensesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportExpenses>>,
          TError,
          Awaited<ReturnType<typeof exportExpenses>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> }
export function useExportExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportExpenses>>,
          TError,
          Awaited<ReturnType<typeof exportExpenses>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> }
export function useExportExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> }
export function useExportExpensesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData, QueryKey, ExportExpensesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> } {

  const queryOptions = getExportExpensesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof exportExpenses>>, ExportExpensesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getExportExpensesQueryOptions = <TData = Awaited<ReturnType<typeof exportExpenses>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportExpensesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportExpenses>>> = ({ signal }) => exportExpenses(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> }
}

export type ExportExpensesQueryResult = NonNullable<Awaited<ReturnType<typeof exportExpenses>>>
export type ExportExpensesQueryError = ErrorType<ErrorBody>


export function useExportExpenses<TData = Awaited<ReturnType<typeof exportExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ExportExpensesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportExpenses>>,
          TError,
          Awaited<ReturnType<typeof exportExpenses>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> }
export function useExportExpenses<TData = Awaited<ReturnType<typeof exportExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportExpenses>>,
          TError,
          Awaited<ReturnType<typeof exportExpenses>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> }
export function useExportExpenses<TData = Awaited<ReturnType<typeof exportExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> }
export function useExportExpenses<TData = Awaited<ReturnType<typeof exportExpenses>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ExportExpensesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportExpenses>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> } {

  const queryOptions = getExportExpensesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportExpenses>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * The condo's records as CSV files, with their photos and receipts.
 */
export const exportCondo = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/export.zip`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getExportCondoQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/export.zip`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof exportCondo>>, ErrorType<ErrorBody>>;
    }


export const getExportCondoQueryOptions = <TData = Awaited<ReturnType<typeof exportCondo>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportCondoQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportCondo>>> = ({ signal }) => exportCondo(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> }
}

export type ExportCondoQueryResult = NonNullable<Awaited<ReturnType<typeof exportCondo>>>
export type ExportCondoQueryError = ErrorType<ErrorBody>


/** The condo's records as CSV files, with their photos and receipts. */
export function useExportCondo<TData = Awaited<ReturnType<typeof exportCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportCondo>>,
          TError,
          Awaited<ReturnType<typeof exportCondo>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> }
/** The condo's records as CSV files, with their photos and receipts. */
export function useExportCondo<TData = Awaited<ReturnType<typeof exportCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportCondo>>,
          TError,
          Awaited<ReturnType<typeof exportCondo>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> }
/** The condo's records as CSV files, with their photos and receipts. */
export function useExportCondo<TData = Awaited<ReturnType<typeof exportCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> }
/** The condo's records as CSV files, with their photos and receipts. */
export function useExportCondo<TData = Awaited<ReturnType<typeof exportCondo>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportCondo>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> } {

  const queryOptions = getExportCondoQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportCondo>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getFeeDraft = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeeDraft>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/fee-draft`, method: 'GET', signal
    },
      options);
    }




export const getGetFeeDraftQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/fee-draft`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getFeeDraft>>, ErrorType<ErrorBody>>;
    }


export const getGetFeeDraftQueryOptions = <TData = Awaited<ReturnType<typeof getFeeDraft>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetFeeDraftQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getFeeDraft>>> = ({ signal }) => getFeeDraft(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> }
}

export type GetFeeDraftQueryResult = NonNullable<Awaited<ReturnType<typeof getFeeDraft>>>
export type GetFeeDraftQueryError = ErrorType<ErrorBody>


export function useGetFeeDraft<TData = Awaited<ReturnType<typeof getFeeDraft>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFeeDraft>>,
          TError,
          Awaited<ReturnType<typeof getFeeDraft>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> }
export function useGetFeeDraft<TData = Awaited<ReturnType<typeof getFeeDraft>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFeeDraft>>,
          TError,
          Awaited<ReturnType<typeof getFeeDraft>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> }
export function useGetFeeDraft<TData = Awaited<ReturnType<typeof getFeeDraft>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> }
export function useGetFeeDraft<TData = Awaited<ReturnType<typeof getFeeDraft>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeDraft>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> } {

  const queryOptions = getGetFeeDraftQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeDraft>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listFeeRuns = (
    condoId: string,
    params?: ListFeeRunsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeeRunSummaryPage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/fee-runs`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListFeeRunsInfiniteQueryKey = (condoId: string,
    params?: ListFeeRunsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/fee-runs`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListFeeRunsQueryKey = (condoId: string,
    params?: ListFeeRunsParams,) => {
    const queryKey = [
    `/condos/${condoId}/fee-runs`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listFeeRuns>>, ErrorType<ErrorBody>>;
    }


export const getListFeeRunsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFeeRunsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFeeRuns>>, QueryKey, ListFeeRunsParams['cursor']> = ({ signal, pageParam }) => listFeeRuns(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> }
}

export type ListFeeRunsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listFeeRuns>>>
export type ListFeeRunsInfiniteQueryError = ErrorType<ErrorBody>


export function useListFeeRunsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListFeeRunsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeeRuns>>,
          TError,
          Awaited<ReturnType<typeof listFeeRuns>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> }
export function useListFeeRunsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeeRuns>>,
          TError,
          Awaited<ReturnType<typeof listFeeRuns>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> }
export function useListFeeRunsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> }
export function useListFeeRunsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData, QueryKey, ListFeeRunsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> } {

  const queryOptions = getListFeeRunsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeeRuns>>, ListFeeRunsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListFeeRunsQueryOptions = <TData = Awaited<ReturnType<typeof listFeeRuns>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFeeRunsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFeeRuns>>> = ({ signal }) => listFeeRuns(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> }
}

export type ListFeeRunsQueryResult = NonNullable<Awaited<ReturnType<typeof listFeeRuns>>>
export type ListFeeRunsQueryError = ErrorType<ErrorBody>


export function useListFeeRuns<TData = Awaited<ReturnType<typeof listFeeRuns>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListFeeRunsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeeRuns>>,
          TError,
          Awaited<ReturnType<typeof listFeeRuns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> }
export function useListFeeRuns<TData = Awaited<ReturnType<typeof listFeeRuns>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeeRuns>>,
          TError,
          Awaited<ReturnType<typeof listFeeRuns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> }
export function useListFeeRuns<TData = Awaited<ReturnType<typeof listFeeRuns>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> }
export function useListFeeRuns<TData = Awaited<ReturnType<typeof listFeeRuns>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeeRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeeRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> } {

  const queryOptions = getListFeeRunsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeeRuns>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const issueFeeRun = (
    condoId: string,
    feeRunInput: FeeRunInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeeRunSummary>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/fee-runs`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: feeRunInput, signal
    },
      options);
    }




export const getIssueFeeRunMutationKey = () => ['issueFeeRun'] as const;

export const getIssueFeeRunMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof issueFeeRun>>, TError,IssueFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof issueFeeRun>>, TError,IssueFeeRunMutationVariables, TContext> => {

const mutationKey = getIssueFeeRunMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof issueFeeRun>>, IssueFeeRunMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  issueFeeRun(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type IssueFeeRunMutationResult = NonNullable<Awaited<ReturnType<typeof issueFeeRun>>>
    export type IssueFeeRunMutationBody = FeeRunInput
    export type IssueFeeRunMutationError = ErrorType<ErrorBody>
    export type IssueFeeRunMutationVariables = {condoId: string;data: FeeRunInput}

    export const useIssueFeeRun = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof issueFeeRun>>, TError,IssueFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof issueFeeRun>>,
        TError,
        IssueFeeRunMutationVariables,
        TContext
      > => {
      return useMutation(getIssueFeeRunMutationOptions(options), queryClient);
    }

export const previewFeeRun = (
    condoId: string,
    feeRunInput: FeeRunInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeeRunPreview>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/fee-runs/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: feeRunInput, signal
    },
      options);
    }




export const getPreviewFeeRunMutationKey = () => ['previewFeeRun'] as const;

export const getPreviewFeeRunMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewFeeRun>>, TError,PreviewFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewFeeRun>>, TError,PreviewFeeRunMutationVariables, TContext> => {

const mutationKey = getPreviewFeeRunMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewFeeRun>>, PreviewFeeRunMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  previewFeeRun(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewFeeRunMutationResult = NonNullable<Awaited<ReturnType<typeof previewFeeRun>>>
    export type PreviewFeeRunMutationBody = FeeRunInput
    export type PreviewFeeRunMutationError = ErrorType<ErrorBody>
    export type PreviewFeeRunMutationVariables = {condoId: string;data: FeeRunInput}

    export const usePreviewFeeRun = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewFeeRun>>, TError,PreviewFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewFeeRun>>,
        TError,
        PreviewFeeRunMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewFeeRunMutationOptions(options), queryClient);
    }

export const getFrontDeskSummary = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FrontDeskSummary>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/front-desk`, method: 'GET', signal
    },
      options);
    }




export const getGetFrontDeskSummaryQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/front-desk`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, ErrorType<ErrorBody>>;
    }


export const getGetFrontDeskSummaryQueryOptions = <TData = Awaited<ReturnType<typeof getFrontDeskSummary>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetFrontDeskSummaryQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getFrontDeskSummary>>> = ({ signal }) => getFrontDeskSummary(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> }
}

export type GetFrontDeskSummaryQueryResult = NonNullable<Awaited<ReturnType<typeof getFrontDeskSummary>>>
export type GetFrontDeskSummaryQueryError = ErrorType<ErrorBody>


export function useGetFrontDeskSummary<TData = Awaited<ReturnType<typeof getFrontDeskSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFrontDeskSummary>>,
          TError,
          Awaited<ReturnType<typeof getFrontDeskSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> }
export function useGetFrontDeskSummary<TData = Awaited<ReturnType<typeof getFrontDeskSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFrontDeskSummary>>,
          TError,
          Awaited<ReturnType<typeof getFrontDeskSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> }
export function useGetFrontDeskSummary<TData = Awaited<ReturnType<typeof getFrontDeskSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> }
export function useGetFrontDeskSummary<TData = Awaited<ReturnType<typeof getFrontDeskSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFrontDeskSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> } {

  const queryOptions = getGetFrontDeskSummaryQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFrontDeskSummary>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getFundStatement = (
    condoId: string,
    params: GetFundStatementParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FundStatement>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/funds`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetFundStatementQueryKey = (condoId: string,
    params?: GetFundStatementParams,) => {
    const queryKey = [
    `/condos/${condoId}/funds`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getFundStatement>>, ErrorType<ErrorBody>>;
    }


export const getGetFundStatementQueryOptions = <TData = Awaited<ReturnType<typeof getFundStatement>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: GetFundStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetFundStatementQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getFundStatement>>> = ({ signal }) => getFundStatement(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> }
}

export type GetFundStatementQueryResult = NonNullable<Awaited<ReturnType<typeof getFundStatement>>>
export type GetFundStatementQueryError = ErrorType<ErrorBody>


export function useGetFundStatement<TData = Awaited<ReturnType<typeof getFundStatement>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetFundStatementParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFundStatement>>,
          TError,
          Awaited<ReturnType<typeof getFundStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> }
export function useGetFundStatement<TData = Awaited<ReturnType<typeof getFundStatement>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetFundStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFundStatement>>,
          TError,
          Awaited<ReturnType<typeof getFundStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> }
export function useGetFundStatement<TData = Awaited<ReturnType<typeof getFundStatement>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetFundStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> }
export function useGetFundStatement<TData = Awaited<ReturnType<typeof getFundStatement>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetFundStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFundStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> } {

  const queryOptions = getGetFundStatementQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFundStatement>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getPurchaseSavings = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PurchaseSavings>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/group-purchase-savings`, method: 'GET', signal
    },
      options);
    }




export const getGetPurchaseSavingsQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/group-purchase-savings`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, ErrorType<ErrorBody>>;
    }


export const getGetPurchaseSavingsQueryOptions = <TData = Awaited<ReturnType<typeof getPurchaseSavings>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPurchaseSavingsQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPurchaseSavings>>> = ({ signal }) => getPurchaseSavings(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> }
}

export type GetPurchaseSavingsQueryResult = NonNullable<Awaited<ReturnType<typeof getPurchaseSavings>>>
export type GetPurchaseSavingsQueryError = ErrorType<ErrorBody>


export function useGetPurchaseSavings<TData = Awaited<ReturnType<typeof getPurchaseSavings>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseSavings>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseSavings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> }
export function useGetPurchaseSavings<TData = Awaited<ReturnType<typeof getPurchaseSavings>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseSavings>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseSavings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> }
export function useGetPurchaseSavings<TData = Awaited<ReturnType<typeof getPurchaseSavings>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> }
export function useGetPurchaseSavings<TData = Awaited<ReturnType<typeof getPurchaseSavings>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseSavings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> } {

  const queryOptions = getGetPurchaseSavingsQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseSavings>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listGroupPurchases = (
    condoId: string,
    params?: ListGroupPurchasesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<GroupPurchaseLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/group-purchases`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListGroupPurchasesInfiniteQueryKey = (condoId: string,
    params?: ListGroupPurchasesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/group-purchases`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListGroupPurchasesQueryKey = (condoId: string,
    params?: ListGroupPurchasesParams,) => {
    const queryKey = [
    `/condos/${condoId}/group-purchases`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listGroupPurchases>>, ErrorType<ErrorBody>>;
    }


export const getListGroupPurchasesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListGroupPurchasesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listGroupPurchases>>, QueryKey, ListGroupPurchasesParams['cursor']> = ({ signal, pageParam }) => listGroupPurchases(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> }
}

export type ListGroupPurchasesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listGroupPurchases>>>
export type ListGroupPurchasesInfiniteQueryError = ErrorType<ErrorBody>


export function useListGroupPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListGroupPurchasesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listGroupPurchases>>,
          TError,
          Awaited<ReturnType<typeof listGroupPurchases>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> }
export function useListGroupPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listGroupPurchases>>,
          TError,
          Awaited<ReturnType<typeof listGroupPurchases>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> }
export function useListGroupPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> }
export function useListGroupPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData, QueryKey, ListGroupPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> } {

  const queryOptions = getListGroupPurchasesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listGroupPurchases>>, ListGroupPurchasesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListGroupPurchasesQueryOptions = <TData = Awaited<ReturnType<typeof listGroupPurchases>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListGroupPurchasesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listGroupPurchases>>> = ({ signal }) => listGroupPurchases(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> }
}

export type ListGroupPurchasesQueryResult = NonNullable<Awaited<ReturnType<typeof listGroupPurchases>>>
export type ListGroupPurchasesQueryError = ErrorType<ErrorBody>


export function useListGroupPurchases<TData = Awaited<ReturnType<typeof listGroupPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListGroupPurchasesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listGroupPurchases>>,
          TError,
          Awaited<ReturnType<typeof listGroupPurchases>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> }
export function useListGroupPurchases<TData = Awaited<ReturnType<typeof listGroupPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listGroupPurchases>>,
          TError,
          Awaited<ReturnType<typeof listGroupPurchases>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> }
export function useListGroupPurchases<TData = Awaited<ReturnType<typeof listGroupPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> }
export function useListGroupPurchases<TData = Awaited<ReturnType<typeof listGroupPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListGroupPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listGroupPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> } {

  const queryOptions = getListGroupPurchasesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listGroupPurchases>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const openGroupPurchase = (
    condoId: string,
    groupPurchaseInput: GroupPurchaseInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<GroupPurchaseDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/group-purchases`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: groupPurchaseInput, signal
    },
      options);
    }




export const getOpenGroupPurchaseMutationKey = () => ['openGroupPurchase'] as const;

export const getOpenGroupPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openGroupPurchase>>, TError,OpenGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof openGroupPurchase>>, TError,OpenGroupPurchaseMutationVariables, TContext> => {

const mutationKey = getOpenGroupPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof openGroupPurchase>>, OpenGroupPurchaseMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  openGroupPurchase(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type OpenGroupPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof openGroupPurchase>>>
    export type OpenGroupPurchaseMutationBody = GroupPurchaseInput
    export type OpenGroupPurchaseMutationError = ErrorType<ErrorBody>
    export type OpenGroupPurchaseMutationVariables = {condoId: string;data: GroupPurchaseInput}

    export const useOpenGroupPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openGroupPurchase>>, TError,OpenGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof openGroupPurchase>>,
        TError,
        OpenGroupPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getOpenGroupPurchaseMutationOptions(options), queryClient);
    }

export const startInitiative = (
    condoId: string,
    initiativeInput: InitiativeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<InitiativeResult>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/initiatives`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: initiativeInput, signal
    },
      options);
    }




export const getStartInitiativeMutationKey = () => ['startInitiative'] as const;

export const getStartInitiativeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startInitiative>>, TError,StartInitiativeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof startInitiative>>, TError,StartInitiativeMutationVariables, TContext> => {

const mutationKey = getStartInitiativeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof startInitiative>>, StartInitiativeMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  startInitiative(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type StartInitiativeMutationResult = NonNullable<Awaited<ReturnType<typeof startInitiative>>>
    export type StartInitiativeMutationBody = InitiativeInput
    export type StartInitiativeMutationError = ErrorType<ErrorBody>
    export type StartInitiativeMutationVariables = {condoId: string;data: InitiativeInput}

    export const useStartInitiative = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startInitiative>>, TError,StartInitiativeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof startInitiative>>,
        TError,
        StartInitiativeMutationVariables,
        TContext
      > => {
      return useMutation(getStartInitiativeMutationOptions(options), queryClient);
    }

export const regenerateInviteCode = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CondoDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/invite-code`, method: 'POST', signal
    },
      options);
    }




export const getRegenerateInviteCodeMutationKey = () => ['regenerateInviteCode'] as const;

export const getRegenerateInviteCodeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof regenerateInviteCode>>, TError,RegenerateInviteCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof regenerateInviteCode>>, TError,RegenerateInviteCodeMutationVariables, TContext> => {

const mutationKey = getRegenerateInviteCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof regenerateInviteCode>>, RegenerateInviteCodeMutationVariables> = (props) => {
          const {condoId} = props ?? {};

          return  regenerateInviteCode(condoId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RegenerateInviteCodeMutationResult = NonNullable<Awaited<ReturnType<typeof regenerateInviteCode>>>

    export type RegenerateInviteCodeMutationError = ErrorType<ErrorBody>
    export type RegenerateInviteCodeMutationVariables = {condoId: string}

    export const useRegenerateInviteCode = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof regenerateInviteCode>>, TError,RegenerateInviteCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof regenerateInviteCode>>,
        TError,
        RegenerateInviteCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRegenerateInviteCodeMutationOptions(options), queryClient);
    }

export const listJointPurchases = (
    condoId: string,
    params?: ListJointPurchasesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<JointPurchaseLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListJointPurchasesInfiniteQueryKey = (condoId: string,
    params?: ListJointPurchasesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/joint-purchases`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListJointPurchasesQueryKey = (condoId: string,
    params?: ListJointPurchasesParams,) => {
    const queryKey = [
    `/condos/${condoId}/joint-purchases`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listJointPurchases>>, ErrorType<ErrorBody>>;
    }


export const getListJointPurchasesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListJointPurchasesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listJointPurchases>>, QueryKey, ListJointPurchasesParams['cursor']> = ({ signal, pageParam }) => listJointPurchases(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> }
}

export type ListJointPurchasesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listJointPurchases>>>
export type ListJointPurchasesInfiniteQueryError = ErrorType<ErrorBody>


export function useListJointPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListJointPurchasesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listJointPurchases>>,
          TError,
          Awaited<ReturnType<typeof listJointPurchases>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> }
export function useListJointPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listJointPurchases>>,
          TError,
          Awaited<ReturnType<typeof listJointPurchases>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> }
export function useListJointPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> }
export function useListJointPurchasesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData, QueryKey, ListJointPurchasesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> } {

  const queryOptions = getListJointPurchasesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listJointPurchases>>, ListJointPurchasesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListJointPurchasesQueryOptions = <TData = Awaited<ReturnType<typeof listJointPurchases>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListJointPurchasesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listJointPurchases>>> = ({ signal }) => listJointPurchases(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> }
}

export type ListJointPurchasesQueryResult = NonNullable<Awaited<ReturnType<typeof listJointPurchases>>>
export type ListJointPurchasesQueryError = ErrorType<ErrorBody>


export function useListJointPurchases<TData = Awaited<ReturnType<typeof listJointPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListJointPurchasesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listJointPurchases>>,
          TError,
          Awaited<ReturnType<typeof listJointPurchases>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> }
export function useListJointPurchases<TData = Awaited<ReturnType<typeof listJointPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listJointPurchases>>,
          TError,
          Awaited<ReturnType<typeof listJointPurchases>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> }
export function useListJointPurchases<TData = Awaited<ReturnType<typeof listJointPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> }
export function useListJointPurchases<TData = Awaited<ReturnType<typeof listJointPurchases>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListJointPurchasesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listJointPurchases>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> } {

  const queryOptions = getListJointPurchasesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listJointPurchases>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const openJointPurchase = (
    condoId: string,
    jointPurchaseInput: JointPurchaseInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<JointPurchaseDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: jointPurchaseInput, signal
    },
      options);
    }




export const getOpenJointPurchaseMutationKey = () => ['openJointPurchase'] as const;

export const getOpenJointPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openJointPurchase>>, TError,OpenJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof openJointPurchase>>, TError,OpenJointPurchaseMutationVariables, TContext> => {

const mutationKey = getOpenJointPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof openJointPurchase>>, OpenJointPurchaseMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  openJointPurchase(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type OpenJointPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof openJointPurchase>>>
    export type OpenJointPurchaseMutationBody = JointPurchaseInput
    export type OpenJointPurchaseMutationError = ErrorType<ErrorBody>
    export type OpenJointPurchaseMutationVariables = {condoId: string;data: JointPurchaseInput}

    export const useOpenJointPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openJointPurchase>>, TError,OpenJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof openJointPurchase>>,
        TError,
        OpenJointPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getOpenJointPurchaseMutationOptions(options), queryClient);
    }

export const getJointPurchase = (
    condoId: string,
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<JointPurchaseDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetJointPurchaseQueryKey = (condoId: string,
    purchaseId: string,) => {
    const queryKey = [
    `/condos/${condoId}/joint-purchases/${purchaseId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getJointPurchase>>, ErrorType<ErrorBody>>;
    }


export const getGetJointPurchaseQueryOptions = <TData = Awaited<ReturnType<typeof getJointPurchase>>, TError = ErrorType<ErrorBody>>(condoId: string,
    purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetJointPurchaseQueryKey(condoId,purchaseId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getJointPurchase>>> = ({ signal }) => getJointPurchase(condoId,purchaseId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined && purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> }
}

export type GetJointPurchaseQueryResult = NonNullable<Awaited<ReturnType<typeof getJointPurchase>>>
export type GetJointPurchaseQueryError = ErrorType<ErrorBody>


export function useGetJointPurchase<TData = Awaited<ReturnType<typeof getJointPurchase>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    purchaseId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getJointPurchase>>,
          TError,
          Awaited<ReturnType<typeof getJointPurchase>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> }
export function useGetJointPurchase<TData = Awaited<ReturnType<typeof getJointPurchase>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getJointPurchase>>,
          TError,
          Awaited<ReturnType<typeof getJointPurchase>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> }
export function useGetJointPurchase<TData = Awaited<ReturnType<typeof getJointPurchase>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> }
export function useGetJointPurchase<TData = Awaited<ReturnType<typeof getJointPurchase>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJointPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> } {

  const queryOptions = getGetJointPurchaseQueryOptions(condoId,purchaseId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJointPurchase>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const cancelJointPurchase = (
    condoId: string,
    purchaseId: string,
    cancellation: Cancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancellation, signal
    },
      options);
    }




export const getCancelJointPurchaseMutationKey = () => ['cancelJointPurchase'] as const;

export const getCancelJointPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelJointPurchase>>, TError,CancelJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelJointPurchase>>, TError,CancelJointPurchaseMutationVariables, TContext> => {

const mutationKey = getCancelJointPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelJointPurchase>>, CancelJointPurchaseMutationVariables> = (props) => {
          const {condoId,purchaseId,data} = props ?? {};

          return  cancelJointPurchase(condoId,purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelJointPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof cancelJointPurchase>>>
    export type CancelJointPurchaseMutationBody = Cancellation
    export type CancelJointPurchaseMutationError = ErrorType<ErrorBody>
    export type CancelJointPurchaseMutationVariables = {condoId: string;purchaseId: string;data: Cancellation}

    export const useCancelJointPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelJointPurchase>>, TError,CancelJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelJointPurchase>>,
        TError,
        CancelJointPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getCancelJointPurchaseMutationOptions(options), queryClient);
    }

export const withdrawJointCommitment = (
    condoId: string,
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/commitment`, method: 'DELETE', signal
    },
      options);
    }




export const getWithdrawJointCommitmentMutationKey = () => ['withdrawJointCommitment'] as const;

export const getWithdrawJointCommitmentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawJointCommitment>>, TError,WithdrawJointCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof withdrawJointCommitment>>, TError,WithdrawJointCommitmentMutationVariables, TContext> => {

const mutationKey = getWithdrawJointCommitmentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof withdrawJointCommitment>>, WithdrawJointCommitmentMutationVariables> = (props) => {
          const {condoId,purchaseId} = props ?? {};

          return  withdrawJointCommitment(condoId,purchaseId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type WithdrawJointCommitmentMutationResult = NonNullable<Awaited<ReturnType<typeof withdrawJointCommitment>>>

    export type WithdrawJointCommitmentMutationError = ErrorType<ErrorBody>
    export type WithdrawJointCommitmentMutationVariables = {condoId: string;purchaseId: string}

    export const useWithdrawJointCommitment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawJointCommitment>>, TError,WithdrawJointCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof withdrawJointCommitment>>,
        TError,
        WithdrawJointCommitmentMutationVariables,
        TContext
      > => {
      return useMutation(getWithdrawJointCommitmentMutationOptions(options), queryClient);
    }

export const setJointCommitment = (
    condoId: string,
    purchaseId: string,
    jointCommitmentInput: JointCommitmentInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/commitment`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: jointCommitmentInput, signal
    },
      options);
    }




export const getSetJointCommitmentMutationKey = () => ['setJointCommitment'] as const;

export const getSetJointCommitmentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setJointCommitment>>, TError,SetJointCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setJointCommitment>>, TError,SetJointCommitmentMutationVariables, TContext> => {

const mutationKey = getSetJointCommitmentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setJointCommitment>>, SetJointCommitmentMutationVariables> = (props) => {
          const {condoId,purchaseId,data} = props ?? {};

          return  setJointCommitment(condoId,purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetJointCommitmentMutationResult = NonNullable<Awaited<ReturnType<typeof setJointCommitment>>>
    export type SetJointCommitmentMutationBody = JointCommitmentInput
    export type SetJointCommitmentMutationError = ErrorType<ErrorBody>
    export type SetJointCommitmentMutationVariables = {condoId: string;purchaseId: string;data: JointCommitmentInput}

    export const useSetJointCommitment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setJointCommitment>>, TError,SetJointCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setJointCommitment>>,
        TError,
        SetJointCommitmentMutationVariables,
        TContext
      > => {
      return useMutation(getSetJointCommitmentMutationOptions(options), queryClient);
    }

/**
 * Add the other condos of the organizer's company in which the caller is staff.
 */
export const addJointCompanyCondos = (
    condoId: string,
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/company-condos`, method: 'POST', signal
    },
      options);
    }




export const getAddJointCompanyCondosMutationKey = () => ['addJointCompanyCondos'] as const;

export const getAddJointCompanyCondosMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addJointCompanyCondos>>, TError,AddJointCompanyCondosMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addJointCompanyCondos>>, TError,AddJointCompanyCondosMutationVariables, TContext> => {

const mutationKey = getAddJointCompanyCondosMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addJointCompanyCondos>>, AddJointCompanyCondosMutationVariables> = (props) => {
          const {condoId,purchaseId} = props ?? {};

          return  addJointCompanyCondos(condoId,purchaseId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AddJointCompanyCondosMutationResult = NonNullable<Awaited<ReturnType<typeof addJointCompanyCondos>>>

    export type AddJointCompanyCondosMutationError = ErrorType<ErrorBody>
    export type AddJointCompanyCondosMutationVariables = {condoId: string;purchaseId: string}

    /** Add the other condos of the organizer's company in which the caller is staff. */
export const useAddJointCompanyCondos = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addJointCompanyCondos>>, TError,AddJointCompanyCondosMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addJointCompanyCondos>>,
        TError,
        AddJointCompanyCondosMutationVariables,
        TContext
      > => {
      return useMutation(getAddJointCompanyCondosMutationOptions(options), queryClient);
    }

/**
 * Book the expense and the saving of the caller's condo.
 */
export const recordJointDelivery = (
    condoId: string,
    purchaseId: string,
    jointDeliveryInput: JointDeliveryInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/delivery`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: jointDeliveryInput, signal
    },
      options);
    }




export const getRecordJointDeliveryMutationKey = () => ['recordJointDelivery'] as const;

export const getRecordJointDeliveryMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordJointDelivery>>, TError,RecordJointDeliveryMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordJointDelivery>>, TError,RecordJointDeliveryMutationVariables, TContext> => {

const mutationKey = getRecordJointDeliveryMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordJointDelivery>>, RecordJointDeliveryMutationVariables> = (props) => {
          const {condoId,purchaseId,data} = props ?? {};

          return  recordJointDelivery(condoId,purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordJointDeliveryMutationResult = NonNullable<Awaited<ReturnType<typeof recordJointDelivery>>>
    export type RecordJointDeliveryMutationBody = JointDeliveryInput
    export type RecordJointDeliveryMutationError = ErrorType<ErrorBody>
    export type RecordJointDeliveryMutationVariables = {condoId: string;purchaseId: string;data: JointDeliveryInput}

    /** Book the expense and the saving of the caller's condo. */
export const useRecordJointDelivery = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordJointDelivery>>, TError,RecordJointDeliveryMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordJointDelivery>>,
        TError,
        RecordJointDeliveryMutationVariables,
        TContext
      > => {
      return useMutation(getRecordJointDeliveryMutationOptions(options), queryClient);
    }

export const extendJointPurchase = (
    condoId: string,
    purchaseId: string,
    deadlineInput: DeadlineInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/${encodeURIComponent(String(purchaseId))}/extend`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deadlineInput, signal
    },
      options);
    }




export const getExtendJointPurchaseMutationKey = () => ['extendJointPurchase'] as const;

export const getExtendJointPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendJointPurchase>>, TError,ExtendJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof extendJointPurchase>>, TError,ExtendJointPurchaseMutationVariables, TContext> => {

const mutationKey = getExtendJointPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof extendJointPurchase>>, ExtendJointPurchaseMutationVariables> = (props) => {
          const {condoId,purchaseId,data} = props ?? {};

          return  extendJointPurchase(condoId,purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ExtendJointPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof extendJointPurchase>>>
    export type ExtendJointPurchaseMutationBody = DeadlineInput
    export type ExtendJointPurchaseMutationError = ErrorType<ErrorBody>
    export type ExtendJointPurchaseMutationVariables = {condoId: string;purchaseId: string;data: DeadlineInput}

    export const useExtendJointPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendJointPurchase>>, TError,ExtendJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof extendJointPurchase>>,
        TError,
        ExtendJointPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getExtendJointPurchaseMutationOptions(options), queryClient);
    }

export const joinJointPurchase = (
    condoId: string,
    jointCodeInput: JointCodeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<JointPurchaseReference>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/joint-purchases/join`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: jointCodeInput, signal
    },
      options);
    }




export const getJoinJointPurchaseMutationKey = () => ['joinJointPurchase'] as const;

export const getJoinJointPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof joinJointPurchase>>, TError,JoinJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof joinJointPurchase>>, TError,JoinJointPurchaseMutationVariables, TContext> => {

const mutationKey = getJoinJointPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof joinJointPurchase>>, JoinJointPurchaseMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  joinJointPurchase(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type JoinJointPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof joinJointPurchase>>>
    export type JoinJointPurchaseMutationBody = JointCodeInput
    export type JoinJointPurchaseMutationError = ErrorType<ErrorBody>
    export type JoinJointPurchaseMutationVariables = {condoId: string;data: JointCodeInput}

    export const useJoinJointPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof joinJointPurchase>>, TError,JoinJointPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof joinJointPurchase>>,
        TError,
        JoinJointPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getJoinJointPurchaseMutationOptions(options), queryClient);
    }

export const getLateFeeRates = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<LateFeeRatesOutput>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/late-fee-rates`, method: 'GET', signal
    },
      options);
    }




export const getGetLateFeeRatesQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/late-fee-rates`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getLateFeeRates>>, ErrorType<ErrorBody>>;
    }


export const getGetLateFeeRatesQueryOptions = <TData = Awaited<ReturnType<typeof getLateFeeRates>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetLateFeeRatesQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getLateFeeRates>>> = ({ signal }) => getLateFeeRates(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> }
}

export type GetLateFeeRatesQueryResult = NonNullable<Awaited<ReturnType<typeof getLateFeeRates>>>
export type GetLateFeeRatesQueryError = ErrorType<ErrorBody>


export function useGetLateFeeRates<TData = Awaited<ReturnType<typeof getLateFeeRates>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLateFeeRates>>,
          TError,
          Awaited<ReturnType<typeof getLateFeeRates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> }
export function useGetLateFeeRates<TData = Awaited<ReturnType<typeof getLateFeeRates>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLateFeeRates>>,
          TError,
          Awaited<ReturnType<typeof getLateFeeRates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> }
export function useGetLateFeeRates<TData = Awaited<ReturnType<typeof getLateFeeRates>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> }
export function useGetLateFeeRates<TData = Awaited<ReturnType<typeof getLateFeeRates>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLateFeeRates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> } {

  const queryOptions = getGetLateFeeRatesQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getLateFeeRates>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const setLateFeeRates = (
    condoId: string,
    lateFeeRatesInput: LateFeeRatesInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/late-fee-rates`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: lateFeeRatesInput, signal
    },
      options);
    }




export const getSetLateFeeRatesMutationKey = () => ['setLateFeeRates'] as const;

export const getSetLateFeeRatesMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setLateFeeRates>>, TError,SetLateFeeRatesMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setLateFeeRates>>, TError,SetLateFeeRatesMutationVariables, TContext> => {

const mutationKey = getSetLateFeeRatesMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setLateFeeRates>>, SetLateFeeRatesMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  setLateFeeRates(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetLateFeeRatesMutationResult = NonNullable<Awaited<ReturnType<typeof setLateFeeRates>>>
    export type SetLateFeeRatesMutationBody = LateFeeRatesInput
    export type SetLateFeeRatesMutationError = ErrorType<ErrorBody>
    export type SetLateFeeRatesMutationVariables = {condoId: string;data: LateFeeRatesInput}

    export const useSetLateFeeRates = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setLateFeeRates>>, TError,SetLateFeeRatesMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setLateFeeRates>>,
        TError,
        SetLateFeeRatesMutationVariables,
        TContext
      > => {
      return useMutation(getSetLateFeeRatesMutationOptions(options), queryClient);
    }

export const issueLevy = (
    condoId: string,
    levyInput: LevyInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<IssuedLevy>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/levies`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: levyInput, signal
    },
      options);
    }




export const getIssueLevyMutationKey = () => ['issueLevy'] as const;

export const getIssueLevyMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof issueLevy>>, TError,IssueLevyMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof issueLevy>>, TError,IssueLevyMutationVariables, TContext> => {

const mutationKey = getIssueLevyMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof issueLevy>>, IssueLevyMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  issueLevy(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type IssueLevyMutationResult = NonNullable<Awaited<ReturnType<typeof issueLevy>>>
    export type IssueLevyMutationBody = LevyInput
    export type IssueLevyMutationError = ErrorType<ErrorBody>
    export type IssueLevyMutationVariables = {condoId: string;data: LevyInput}

    export const useIssueLevy = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof issueLevy>>, TError,IssueLevyMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof issueLevy>>,
        TError,
        IssueLevyMutationVariables,
        TContext
      > => {
      return useMutation(getIssueLevyMutationOptions(options), queryClient);
    }

export const previewLevy = (
    condoId: string,
    levyInput: LevyInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<LevyPreview>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/levies/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: levyInput, signal
    },
      options);
    }




export const getPreviewLevyMutationKey = () => ['previewLevy'] as const;

export const getPreviewLevyMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewLevy>>, TError,PreviewLevyMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewLevy>>, TError,PreviewLevyMutationVariables, TContext> => {

const mutationKey = getPreviewLevyMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewLevy>>, PreviewLevyMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  previewLevy(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewLevyMutationResult = NonNullable<Awaited<ReturnType<typeof previewLevy>>>
    export type PreviewLevyMutationBody = LevyInput
    export type PreviewLevyMutationError = ErrorType<ErrorBody>
    export type PreviewLevyMutationVariables = {condoId: string;data: LevyInput}

    export const usePreviewLevy = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewLevy>>, TError,PreviewLevyMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewLevy>>,
        TError,
        PreviewLevyMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewLevyMutationOptions(options), queryClient);
    }

export const listMembers = (
    condoId: string,
    params?: ListMembersParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MemberLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/memberships`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListMembersInfiniteQueryKey = (condoId: string,
    params?: ListMembersParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/memberships`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListMembersQueryKey = (condoId: string,
    params?: ListMembersParams,) => {
    const queryKey = [
    `/condos/${condoId}/memberships`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listMembers>>, ErrorType<ErrorBody>>;
    }


export const getListMembersInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListMembersInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listMembers>>, QueryKey, ListMembersParams['cursor']> = ({ signal, pageParam }) => listMembers(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> }
}

export type ListMembersInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listMembers>>>
export type ListMembersInfiniteQueryError = ErrorType<ErrorBody>


export function useListMembersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListMembersParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMembers>>,
          TError,
          Awaited<ReturnType<typeof listMembers>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> }
export function useListMembersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMembers>>,
          TError,
          Awaited<ReturnType<typeof listMembers>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> }
export function useListMembersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> }
export function useListMembersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData, QueryKey, ListMembersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> } {

  const queryOptions = getListMembersInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMembers>>, ListMembersParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListMembersQueryOptions = <TData = Awaited<ReturnType<typeof listMembers>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListMembersQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listMembers>>> = ({ signal }) => listMembers(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> }
}

export type ListMembersQueryResult = NonNullable<Awaited<ReturnType<typeof listMembers>>>
export type ListMembersQueryError = ErrorType<ErrorBody>


export function useListMembers<TData = Awaited<ReturnType<typeof listMembers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListMembersParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMembers>>,
          TError,
          Awaited<ReturnType<typeof listMembers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> }
export function useListMembers<TData = Awaited<ReturnType<typeof listMembers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMembers>>,
          TError,
          Awaited<ReturnType<typeof listMembers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> }
export function useListMembers<TData = Awaited<ReturnType<typeof listMembers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> }
export function useListMembers<TData = Awaited<ReturnType<typeof listMembers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMembersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMembers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> } {

  const queryOptions = getListMembersQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMembers>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getMonthlyReport = (
    condoId: string,
    params: GetMonthlyReportParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MonthlyReportDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/monthly-report`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetMonthlyReportQueryKey = (condoId: string,
    params?: GetMonthlyReportParams,) => {
    const queryKey = [
    `/condos/${condoId}/monthly-report`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getMonthlyReport>>, ErrorType<ErrorBody>>;
    }


export const getGetMonthlyReportQueryOptions = <TData = Awaited<ReturnType<typeof getMonthlyReport>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: GetMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetMonthlyReportQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getMonthlyReport>>> = ({ signal }) => getMonthlyReport(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> }
}

export type GetMonthlyReportQueryResult = NonNullable<Awaited<ReturnType<typeof getMonthlyReport>>>
export type GetMonthlyReportQueryError = ErrorType<ErrorBody>


export function useGetMonthlyReport<TData = Awaited<ReturnType<typeof getMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetMonthlyReportParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getMonthlyReport>>,
          TError,
          Awaited<ReturnType<typeof getMonthlyReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> }
export function useGetMonthlyReport<TData = Awaited<ReturnType<typeof getMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getMonthlyReport>>,
          TError,
          Awaited<ReturnType<typeof getMonthlyReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> }
export function useGetMonthlyReport<TData = Awaited<ReturnType<typeof getMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> }
export function useGetMonthlyReport<TData = Awaited<ReturnType<typeof getMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> } {

  const queryOptions = getGetMonthlyReportQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getMonthlyReport>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const downloadMonthlyReport = (
    condoId: string,
    params: DownloadMonthlyReportParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/monthly-report.pdf`, method: 'GET',
        params,
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadMonthlyReportQueryKey = (condoId: string,
    params?: DownloadMonthlyReportParams,) => {
    const queryKey = [
    `/condos/${condoId}/monthly-report.pdf`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, ErrorType<ErrorBody>>;
    }


export const getDownloadMonthlyReportQueryOptions = <TData = Awaited<ReturnType<typeof downloadMonthlyReport>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: DownloadMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadMonthlyReportQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadMonthlyReport>>> = ({ signal }) => downloadMonthlyReport(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> }
}

export type DownloadMonthlyReportQueryResult = NonNullable<Awaited<ReturnType<typeof downloadMonthlyReport>>>
export type DownloadMonthlyReportQueryError = ErrorType<ErrorBody>


export function useDownloadMonthlyReport<TData = Awaited<ReturnType<typeof downloadMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: DownloadMonthlyReportParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadMonthlyReport>>,
          TError,
          Awaited<ReturnType<typeof downloadMonthlyReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> }
export function useDownloadMonthlyReport<TData = Awaited<ReturnType<typeof downloadMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: DownloadMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadMonthlyReport>>,
          TError,
          Awaited<ReturnType<typeof downloadMonthlyReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> }
export function useDownloadMonthlyReport<TData = Awaited<ReturnType<typeof downloadMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: DownloadMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> }
export function useDownloadMonthlyReport<TData = Awaited<ReturnType<typeof downloadMonthlyReport>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: DownloadMonthlyReportParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadMonthlyReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> } {

  const queryOptions = getDownloadMonthlyReportQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadMonthlyReport>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listMonthlyReports = (
    condoId: string,
    params?: ListMonthlyReportsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MonthlyReportLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/monthly-reports`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListMonthlyReportsInfiniteQueryKey = (condoId: string,
    params?: ListMonthlyReportsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/monthly-reports`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListMonthlyReportsQueryKey = (condoId: string,
    params?: ListMonthlyReportsParams,) => {
    const queryKey = [
    `/condos/${condoId}/monthly-reports`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listMonthlyReports>>, ErrorType<ErrorBody>>;
    }


export const getListMonthlyReportsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListMonthlyReportsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listMonthlyReports>>, QueryKey, ListMonthlyReportsParams['cursor']> = ({ signal, pageParam }) => listMonthlyReports(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> }
}

export type ListMonthlyReportsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listMonthlyReports>>>
export type ListMonthlyReportsInfiniteQueryError = ErrorType<ErrorBody>


export function useListMonthlyReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListMonthlyReportsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMonthlyReports>>,
          TError,
          Awaited<ReturnType<typeof listMonthlyReports>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> }
export function useListMonthlyReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMonthlyReports>>,
          TError,
          Awaited<ReturnType<typeof listMonthlyReports>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> }
export function useListMonthlyReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> }
export function useListMonthlyReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData, QueryKey, ListMonthlyReportsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> } {

  const queryOptions = getListMonthlyReportsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listMonthlyReports>>, ListMonthlyReportsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListMonthlyReportsQueryOptions = <TData = Awaited<ReturnType<typeof listMonthlyReports>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListMonthlyReportsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listMonthlyReports>>> = ({ signal }) => listMonthlyReports(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> }
}

export type ListMonthlyReportsQueryResult = NonNullable<Awaited<ReturnType<typeof listMonthlyReports>>>
export type ListMonthlyReportsQueryError = ErrorType<ErrorBody>


export function useListMonthlyReports<TData = Awaited<ReturnType<typeof listMonthlyReports>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListMonthlyReportsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMonthlyReports>>,
          TError,
          Awaited<ReturnType<typeof listMonthlyReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> }
export function useListMonthlyReports<TData = Awaited<ReturnType<typeof listMonthlyReports>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMonthlyReports>>,
          TError,
          Awaited<ReturnType<typeof listMonthlyReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> }
export function useListMonthlyReports<TData = Awaited<ReturnType<typeof listMonthlyReports>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> }
export function useListMonthlyReports<TData = Awaited<ReturnType<typeof listMonthlyReports>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListMonthlyReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMonthlyReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> } {

  const queryOptions = getListMonthlyReportsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMonthlyReports>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const publishMonthlyReport = (
    condoId: string,
    monthlyReportInput: MonthlyReportInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MonthlyReportDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/monthly-reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: monthlyReportInput, signal
    },
      options);
    }




export const getPublishMonthlyReportMutationKey = () => ['publishMonthlyReport'] as const;

export const getPublishMonthlyReportMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishMonthlyReport>>, TError,PublishMonthlyReportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof publishMonthlyReport>>, TError,PublishMonthlyReportMutationVariables, TContext> => {

const mutationKey = getPublishMonthlyReportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof publishMonthlyReport>>, PublishMonthlyReportMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  publishMonthlyReport(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PublishMonthlyReportMutationResult = NonNullable<Awaited<ReturnType<typeof publishMonthlyReport>>>
    export type PublishMonthlyReportMutationBody = MonthlyReportInput
    export type PublishMonthlyReportMutationError = ErrorType<ErrorBody>
    export type PublishMonthlyReportMutationVariables = {condoId: string;data: MonthlyReportInput}

    export const usePublishMonthlyReport = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishMonthlyReport>>, TError,PublishMonthlyReportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof publishMonthlyReport>>,
        TError,
        PublishMonthlyReportMutationVariables,
        TContext
      > => {
      return useMutation(getPublishMonthlyReportMutationOptions(options), queryClient);
    }

export const getChargeBalance = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ChargeBalance>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/my-balance`, method: 'GET', signal
    },
      options);
    }




export const getGetChargeBalanceQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/my-balance`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getChargeBalance>>, ErrorType<ErrorBody>>;
    }


export const getGetChargeBalanceQueryOptions = <TData = Awaited<ReturnType<typeof getChargeBalance>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetChargeBalanceQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getChargeBalance>>> = ({ signal }) => getChargeBalance(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> }
}

export type GetChargeBalanceQueryResult = NonNullable<Awaited<ReturnType<typeof getChargeBalance>>>
export type GetChargeBalanceQueryError = ErrorType<ErrorBody>


export function useGetChargeBalance<TData = Awaited<ReturnType<typeof getChargeBalance>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getChargeBalance>>,
          TError,
          Awaited<ReturnType<typeof getChargeBalance>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> }
export function useGetChargeBalance<TData = Awaited<ReturnType<typeof getChargeBalance>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getChargeBalance>>,
          TError,
          Awaited<ReturnType<typeof getChargeBalance>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> }
export function useGetChargeBalance<TData = Awaited<ReturnType<typeof getChargeBalance>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> }
export function useGetChargeBalance<TData = Awaited<ReturnType<typeof getChargeBalance>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChargeBalance>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> } {

  const queryOptions = getGetChargeBalanceQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getChargeBalance>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listMyWaitingPackages = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PackageLineItems>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/my-packages`, method: 'GET', signal
    },
      options);
    }




export const getListMyWaitingPackagesQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/my-packages`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, ErrorType<ErrorBody>>;
    }


export const getListMyWaitingPackagesQueryOptions = <TData = Awaited<ReturnType<typeof listMyWaitingPackages>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListMyWaitingPackagesQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listMyWaitingPackages>>> = ({ signal }) => listMyWaitingPackages(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> }
}

export type ListMyWaitingPackagesQueryResult = NonNullable<Awaited<ReturnType<typeof listMyWaitingPackages>>>
export type ListMyWaitingPackagesQueryError = ErrorType<ErrorBody>


export function useListMyWaitingPackages<TData = Awaited<ReturnType<typeof listMyWaitingPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMyWaitingPackages>>,
          TError,
          Awaited<ReturnType<typeof listMyWaitingPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> }
export function useListMyWaitingPackages<TData = Awaited<ReturnType<typeof listMyWaitingPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listMyWaitingPackages>>,
          TError,
          Awaited<ReturnType<typeof listMyWaitingPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> }
export function useListMyWaitingPackages<TData = Awaited<ReturnType<typeof listMyWaitingPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> }
export function useListMyWaitingPackages<TData = Awaited<ReturnType<typeof listMyWaitingPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listMyWaitingPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> } {

  const queryOptions = getListMyWaitingPackagesQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listMyWaitingPackages>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getUnitShare = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnitShare>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/my-share`, method: 'GET', signal
    },
      options);
    }




export const getGetUnitShareQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/my-share`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getUnitShare>>, ErrorType<ErrorBody>>;
    }


export const getGetUnitShareQueryOptions = <TData = Awaited<ReturnType<typeof getUnitShare>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetUnitShareQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getUnitShare>>> = ({ signal }) => getUnitShare(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> }
}

export type GetUnitShareQueryResult = NonNullable<Awaited<ReturnType<typeof getUnitShare>>>
export type GetUnitShareQueryError = ErrorType<ErrorBody>


export function useGetUnitShare<TData = Awaited<ReturnType<typeof getUnitShare>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUnitShare>>,
          TError,
          Awaited<ReturnType<typeof getUnitShare>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> }
export function useGetUnitShare<TData = Awaited<ReturnType<typeof getUnitShare>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUnitShare>>,
          TError,
          Awaited<ReturnType<typeof getUnitShare>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> }
export function useGetUnitShare<TData = Awaited<ReturnType<typeof getUnitShare>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> }
export function useGetUnitShare<TData = Awaited<ReturnType<typeof getUnitShare>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitShare>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> } {

  const queryOptions = getGetUnitShareQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitShare>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const publishNotice = (
    condoId: string,
    noticeInput: NoticeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeedPost>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/notices`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: noticeInput, signal
    },
      options);
    }




export const getPublishNoticeMutationKey = () => ['publishNotice'] as const;

export const getPublishNoticeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishNotice>>, TError,PublishNoticeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof publishNotice>>, TError,PublishNoticeMutationVariables, TContext> => {

const mutationKey = getPublishNoticeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof publishNotice>>, PublishNoticeMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  publishNotice(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PublishNoticeMutationResult = NonNullable<Awaited<ReturnType<typeof publishNotice>>>
    export type PublishNoticeMutationBody = NoticeInput
    export type PublishNoticeMutationError = ErrorType<ErrorBody>
    export type PublishNoticeMutationVariables = {condoId: string;data: NoticeInput}

    export const usePublishNotice = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishNotice>>, TError,PublishNoticeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof publishNotice>>,
        TError,
        PublishNoticeMutationVariables,
        TContext
      > => {
      return useMutation(getPublishNoticeMutationOptions(options), queryClient);
    }

export const setOpeningBalances = (
    condoId: string,
    openingBalances: OpeningBalances,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/opening-balances`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: openingBalances, signal
    },
      options);
    }




export const getSetOpeningBalancesMutationKey = () => ['setOpeningBalances'] as const;

export const getSetOpeningBalancesMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setOpeningBalances>>, TError,SetOpeningBalancesMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setOpeningBalances>>, TError,SetOpeningBalancesMutationVariables, TContext> => {

const mutationKey = getSetOpeningBalancesMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setOpeningBalances>>, SetOpeningBalancesMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  setOpeningBalances(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetOpeningBalancesMutationResult = NonNullable<Awaited<ReturnType<typeof setOpeningBalances>>>
    export type SetOpeningBalancesMutationBody = OpeningBalances
    export type SetOpeningBalancesMutationError = ErrorType<ErrorBody>
    export type SetOpeningBalancesMutationVariables = {condoId: string;data: OpeningBalances}

    export const useSetOpeningBalances = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setOpeningBalances>>, TError,SetOpeningBalancesMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setOpeningBalances>>,
        TError,
        SetOpeningBalancesMutationVariables,
        TContext
      > => {
      return useMutation(getSetOpeningBalancesMutationOptions(options), queryClient);
    }

export const recordOtherIncome = (
    condoId: string,
    otherIncomeInput: OtherIncomeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<OtherIncome>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/other-income`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: otherIncomeInput, signal
    },
      options);
    }




export const getRecordOtherIncomeMutationKey = () => ['recordOtherIncome'] as const;

export const getRecordOtherIncomeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordOtherIncome>>, TError,RecordOtherIncomeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordOtherIncome>>, TError,RecordOtherIncomeMutationVariables, TContext> => {

const mutationKey = getRecordOtherIncomeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordOtherIncome>>, RecordOtherIncomeMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  recordOtherIncome(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordOtherIncomeMutationResult = NonNullable<Awaited<ReturnType<typeof recordOtherIncome>>>
    export type RecordOtherIncomeMutationBody = OtherIncomeInput
    export type RecordOtherIncomeMutationError = ErrorType<ErrorBody>
    export type RecordOtherIncomeMutationVariables = {condoId: string;data: OtherIncomeInput}

    export const useRecordOtherIncome = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordOtherIncome>>, TError,RecordOtherIncomeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordOtherIncome>>,
        TError,
        RecordOtherIncomeMutationVariables,
        TContext
      > => {
      return useMutation(getRecordOtherIncomeMutationOptions(options), queryClient);
    }

export const getOverdueSummary = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<OverdueSummary>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/overdue-summary`, method: 'GET', signal
    },
      options);
    }




export const getGetOverdueSummaryQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/overdue-summary`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getOverdueSummary>>, ErrorType<ErrorBody>>;
    }


export const getGetOverdueSummaryQueryOptions = <TData = Awaited<ReturnType<typeof getOverdueSummary>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetOverdueSummaryQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getOverdueSummary>>> = ({ signal }) => getOverdueSummary(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> }
}

export type GetOverdueSummaryQueryResult = NonNullable<Awaited<ReturnType<typeof getOverdueSummary>>>
export type GetOverdueSummaryQueryError = ErrorType<ErrorBody>


export function useGetOverdueSummary<TData = Awaited<ReturnType<typeof getOverdueSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOverdueSummary>>,
          TError,
          Awaited<ReturnType<typeof getOverdueSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> }
export function useGetOverdueSummary<TData = Awaited<ReturnType<typeof getOverdueSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOverdueSummary>>,
          TError,
          Awaited<ReturnType<typeof getOverdueSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> }
export function useGetOverdueSummary<TData = Awaited<ReturnType<typeof getOverdueSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> }
export function useGetOverdueSummary<TData = Awaited<ReturnType<typeof getOverdueSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOverdueSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> } {

  const queryOptions = getGetOverdueSummaryQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getOverdueSummary>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listOverdueUnits = (
    condoId: string,
    params?: ListOverdueUnitsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<OverdueUnitPage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/overdue-units`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListOverdueUnitsInfiniteQueryKey = (condoId: string,
    params?: ListOverdueUnitsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/overdue-units`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListOverdueUnitsQueryKey = (condoId: string,
    params?: ListOverdueUnitsParams,) => {
    const queryKey = [
    `/condos/${condoId}/overdue-units`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listOverdueUnits>>, ErrorType<ErrorBody>>;
    }


export const getListOverdueUnitsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOverdueUnitsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOverdueUnits>>, QueryKey, ListOverdueUnitsParams['cursor']> = ({ signal, pageParam }) => listOverdueUnits(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> }
}

export type ListOverdueUnitsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listOverdueUnits>>>
export type ListOverdueUnitsInfiniteQueryError = ErrorType<ErrorBody>


export function useListOverdueUnitsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListOverdueUnitsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueUnits>>,
          TError,
          Awaited<ReturnType<typeof listOverdueUnits>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> }
export function useListOverdueUnitsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueUnits>>,
          TError,
          Awaited<ReturnType<typeof listOverdueUnits>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> }
export function useListOverdueUnitsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> }
export function useListOverdueUnitsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData, QueryKey, ListOverdueUnitsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> } {

  const queryOptions = getListOverdueUnitsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listOverdueUnits>>, ListOverdueUnitsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListOverdueUnitsQueryOptions = <TData = Awaited<ReturnType<typeof listOverdueUnits>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOverdueUnitsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOverdueUnits>>> = ({ signal }) => listOverdueUnits(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> }
}

export type ListOverdueUnitsQueryResult = NonNullable<Awaited<ReturnType<typeof listOverdueUnits>>>
export type ListOverdueUnitsQueryError = ErrorType<ErrorBody>


export function useListOverdueUnits<TData = Awaited<ReturnType<typeof listOverdueUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListOverdueUnitsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueUnits>>,
          TError,
          Awaited<ReturnType<typeof listOverdueUnits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> }
export function useListOverdueUnits<TData = Awaited<ReturnType<typeof listOverdueUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueUnits>>,
          TError,
          Awaited<ReturnType<typeof listOverdueUnits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> }
export function useListOverdueUnits<TData = Awaited<ReturnType<typeof listOverdueUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> }
export function useListOverdueUnits<TData = Awaited<ReturnType<typeof listOverdueUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListOverdueUnitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> } {

  const queryOptions = getListOverdueUnitsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOverdueUnits>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Mark the package with this code collected. A repeat is a conflict.
 */
export const redeemPickupCode = (
    condoId: string,
    pickupInput: PickupInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PackageDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/package-pickups`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pickupInput, signal
    },
      options);
    }




export const getRedeemPickupCodeMutationKey = () => ['redeemPickupCode'] as const;

export const getRedeemPickupCodeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof redeemPickupCode>>, TError,RedeemPickupCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof redeemPickupCode>>, TError,RedeemPickupCodeMutationVariables, TContext> => {

const mutationKey = getRedeemPickupCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof redeemPickupCode>>, RedeemPickupCodeMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  redeemPickupCode(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RedeemPickupCodeMutationResult = NonNullable<Awaited<ReturnType<typeof redeemPickupCode>>>
    export type RedeemPickupCodeMutationBody = PickupInput
    export type RedeemPickupCodeMutationError = ErrorType<ErrorBody>
    export type RedeemPickupCodeMutationVariables = {condoId: string;data: PickupInput}

    /** Mark the package with this code collected. A repeat is a conflict. */
export const useRedeemPickupCode = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof redeemPickupCode>>, TError,RedeemPickupCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof redeemPickupCode>>,
        TError,
        RedeemPickupCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRedeemPickupCodeMutationOptions(options), queryClient);
    }

/**
 * The front desk sees every package of the condo; other members see their own.
 */
export const listPackages = (
    condoId: string,
    params?: ListPackagesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PackageLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/packages`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPackagesInfiniteQueryKey = (condoId: string,
    params?: ListPackagesParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/packages`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPackagesQueryKey = (condoId: string,
    params?: ListPackagesParams,) => {
    const queryKey = [
    `/condos/${condoId}/packages`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPackages>>, ErrorType<ErrorBody>>;
    }


export const getListPackagesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPackagesInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPackages>>, QueryKey, ListPackagesParams['cursor']> = ({ signal, pageParam }) => listPackages(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> }
}

export type ListPackagesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPackages>>>
export type ListPackagesInfiniteQueryError = ErrorType<ErrorBody>


/** The front desk sees every package of the condo; other members see their own. */
export function useListPackagesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPackagesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackagesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackagesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackagesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData, QueryKey, ListPackagesParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> } {

  const queryOptions = getListPackagesInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPackages>>, ListPackagesParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPackagesQueryOptions = <TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPackagesQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPackages>>> = ({ signal }) => listPackages(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> }
}

export type ListPackagesQueryResult = NonNullable<Awaited<ReturnType<typeof listPackages>>>
export type ListPackagesQueryError = ErrorType<ErrorBody>


/** The front desk sees every package of the condo; other members see their own. */
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPackagesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> }
/** The front desk sees every package of the condo; other members see their own. */
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPackagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> } {

  const queryOptions = getListPackagesQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPackages>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const logPackage = (
    condoId: string,
    packageInput: PackageInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PackageDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/packages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: packageInput, signal
    },
      options);
    }




export const getLogPackageMutationKey = () => ['logPackage'] as const;

export const getLogPackageMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof logPackage>>, TError,LogPackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof logPackage>>, TError,LogPackageMutationVariables, TContext> => {

const mutationKey = getLogPackageMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof logPackage>>, LogPackageMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  logPackage(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type LogPackageMutationResult = NonNullable<Awaited<ReturnType<typeof logPackage>>>
    export type LogPackageMutationBody = PackageInput
    export type LogPackageMutationError = ErrorType<ErrorBody>
    export type LogPackageMutationVariables = {condoId: string;data: PackageInput}

    export const useLogPackage = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof logPackage>>, TError,LogPackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof logPackage>>,
        TError,
        LogPackageMutationVariables,
        TContext
      > => {
      return useMutation(getLogPackageMutationOptions(options), queryClient);
    }

export const listPendingBookings = (
    condoId: string,
    params?: ListPendingBookingsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BookingLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/pending-bookings`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPendingBookingsInfiniteQueryKey = (condoId: string,
    params?: ListPendingBookingsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/pending-bookings`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPendingBookingsQueryKey = (condoId: string,
    params?: ListPendingBookingsParams,) => {
    const queryKey = [
    `/condos/${condoId}/pending-bookings`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPendingBookings>>, ErrorType<ErrorBody>>;
    }


export const getListPendingBookingsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPendingBookingsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPendingBookings>>, QueryKey, ListPendingBookingsParams['cursor']> = ({ signal, pageParam }) => listPendingBookings(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> }
}

export type ListPendingBookingsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPendingBookings>>>
export type ListPendingBookingsInfiniteQueryError = ErrorType<ErrorBody>


export function useListPendingBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPendingBookingsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPendingBookings>>,
          TError,
          Awaited<ReturnType<typeof listPendingBookings>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> }
export function useListPendingBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPendingBookings>>,
          TError,
          Awaited<ReturnType<typeof listPendingBookings>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> }
export function useListPendingBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> }
export function useListPendingBookingsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData, QueryKey, ListPendingBookingsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> } {

  const queryOptions = getListPendingBookingsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPendingBookings>>, ListPendingBookingsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPendingBookingsQueryOptions = <TData = Awaited<ReturnType<typeof listPendingBookings>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPendingBookingsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPendingBookings>>> = ({ signal }) => listPendingBookings(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> }
}

export type ListPendingBookingsQueryResult = NonNullable<Awaited<ReturnType<typeof listPendingBookings>>>
export type ListPendingBookingsQueryError = ErrorType<ErrorBody>


export function useListPendingBookings<TData = Awaited<ReturnType<typeof listPendingBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPendingBookingsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPendingBookings>>,
          TError,
          Awaited<ReturnType<typeof listPendingBookings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> }
export function useListPendingBookings<TData = Awaited<ReturnType<typeof listPendingBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPendingBookings>>,
          TError,
          Awaited<ReturnType<typeof listPendingBookings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> }
export function useListPendingBookings<TData = Awaited<ReturnType<typeof listPendingBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> }
export function useListPendingBookings<TData = Awaited<ReturnType<typeof listPendingBookings>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPendingBookingsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPendingBookings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> } {

  const queryOptions = getListPendingBookingsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPendingBookings>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Pinned notices first, then everything else, newest first.
 */
export const listFeed = (
    condoId: string,
    params?: ListFeedParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeedPostPage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/posts`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListFeedInfiniteQueryKey = (condoId: string,
    params?: ListFeedParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListFeedQueryKey = (condoId: string,
    params?: ListFeedParams,) => {
    const queryKey = [
    `/condos/${condoId}/posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listFeed>>, ErrorType<ErrorBody>>;
    }


export const getListFeedInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFeedInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFeed>>, QueryKey, ListFeedParams['cursor']> = ({ signal, pageParam }) => listFeed(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> }
}

export type ListFeedInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listFeed>>>
export type ListFeedInfiniteQueryError = ErrorType<ErrorBody>


/** Pinned notices first, then everything else, newest first. */
export function useListFeedInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListFeedParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeed>>,
          TError,
          Awaited<ReturnType<typeof listFeed>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeedInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeed>>,
          TError,
          Awaited<ReturnType<typeof listFeed>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeedInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeedInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData, QueryKey, ListFeedParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> } {

  const queryOptions = getListFeedInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listFeed>>, ListFeedParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListFeedQueryOptions = <TData = Awaited<ReturnType<typeof listFeed>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFeedQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFeed>>> = ({ signal }) => listFeed(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> }
}

export type ListFeedQueryResult = NonNullable<Awaited<ReturnType<typeof listFeed>>>
export type ListFeedQueryError = ErrorType<ErrorBody>


/** Pinned notices first, then everything else, newest first. */
export function useListFeed<TData = Awaited<ReturnType<typeof listFeed>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListFeedParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeed>>,
          TError,
          Awaited<ReturnType<typeof listFeed>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeed<TData = Awaited<ReturnType<typeof listFeed>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFeed>>,
          TError,
          Awaited<ReturnType<typeof listFeed>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeed<TData = Awaited<ReturnType<typeof listFeed>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> }
/** Pinned notices first, then everything else, newest first. */
export function useListFeed<TData = Awaited<ReturnType<typeof listFeed>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListFeedParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFeed>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> } {

  const queryOptions = getListFeedQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFeed>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createPost = (
    condoId: string,
    postInput: PostInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeedPost>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/posts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: postInput, signal
    },
      options);
    }




export const getCreatePostMutationKey = () => ['createPost'] as const;

export const getCreatePostMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPost>>, TError,CreatePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createPost>>, TError,CreatePostMutationVariables, TContext> => {

const mutationKey = getCreatePostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createPost>>, CreatePostMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  createPost(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreatePostMutationResult = NonNullable<Awaited<ReturnType<typeof createPost>>>
    export type CreatePostMutationBody = PostInput
    export type CreatePostMutationError = ErrorType<ErrorBody>
    export type CreatePostMutationVariables = {condoId: string;data: PostInput}

    export const useCreatePost = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPost>>, TError,CreatePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createPost>>,
        TError,
        CreatePostMutationVariables,
        TContext
      > => {
      return useMutation(getCreatePostMutationOptions(options), queryClient);
    }

export const listPurchaseProposals = (
    condoId: string,
    params?: ListPurchaseProposalsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ProposalLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/purchase-proposals`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPurchaseProposalsInfiniteQueryKey = (condoId: string,
    params?: ListPurchaseProposalsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/purchase-proposals`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPurchaseProposalsQueryKey = (condoId: string,
    params?: ListPurchaseProposalsParams,) => {
    const queryKey = [
    `/condos/${condoId}/purchase-proposals`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, ErrorType<ErrorBody>>;
    }


export const getListPurchaseProposalsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseProposalsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseProposals>>, QueryKey, ListPurchaseProposalsParams['cursor']> = ({ signal, pageParam }) => listPurchaseProposals(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> }
}

export type ListPurchaseProposalsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseProposals>>>
export type ListPurchaseProposalsInfiniteQueryError = ErrorType<ErrorBody>


export function useListPurchaseProposalsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPurchaseProposalsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseProposals>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseProposals>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> }
export function useListPurchaseProposalsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseProposals>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseProposals>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> }
export function useListPurchaseProposalsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> }
export function useListPurchaseProposalsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData, QueryKey, ListPurchaseProposalsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> } {

  const queryOptions = getListPurchaseProposalsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseProposals>>, ListPurchaseProposalsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPurchaseProposalsQueryOptions = <TData = Awaited<ReturnType<typeof listPurchaseProposals>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseProposalsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseProposals>>> = ({ signal }) => listPurchaseProposals(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> }
}

export type ListPurchaseProposalsQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseProposals>>>
export type ListPurchaseProposalsQueryError = ErrorType<ErrorBody>


export function useListPurchaseProposals<TData = Awaited<ReturnType<typeof listPurchaseProposals>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListPurchaseProposalsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseProposals>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseProposals>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> }
export function useListPurchaseProposals<TData = Awaited<ReturnType<typeof listPurchaseProposals>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseProposals>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseProposals>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> }
export function useListPurchaseProposals<TData = Awaited<ReturnType<typeof listPurchaseProposals>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> }
export function useListPurchaseProposals<TData = Awaited<ReturnType<typeof listPurchaseProposals>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListPurchaseProposalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseProposals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> } {

  const queryOptions = getListPurchaseProposalsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseProposals>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const proposePurchase = (
    condoId: string,
    proposalInput: ProposalInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ProposalLine>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/purchase-proposals`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: proposalInput, signal
    },
      options);
    }




export const getProposePurchaseMutationKey = () => ['proposePurchase'] as const;

export const getProposePurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof proposePurchase>>, TError,ProposePurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof proposePurchase>>, TError,ProposePurchaseMutationVariables, TContext> => {

const mutationKey = getProposePurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof proposePurchase>>, ProposePurchaseMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  proposePurchase(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ProposePurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof proposePurchase>>>
    export type ProposePurchaseMutationBody = ProposalInput
    export type ProposePurchaseMutationError = ErrorType<ErrorBody>
    export type ProposePurchaseMutationVariables = {condoId: string;data: ProposalInput}

    export const useProposePurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof proposePurchase>>, TError,ProposePurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof proposePurchase>>,
        TError,
        ProposePurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getProposePurchaseMutationOptions(options), queryClient);
    }

export const listReportedPosts = (
    condoId: string,
    params?: ListReportedPostsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ReportedPostPage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/reported-posts`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListReportedPostsInfiniteQueryKey = (condoId: string,
    params?: ListReportedPostsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/reported-posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListReportedPostsQueryKey = (condoId: string,
    params?: ListReportedPostsParams,) => {
    const queryKey = [
    `/condos/${condoId}/reported-posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listReportedPosts>>, ErrorType<ErrorBody>>;
    }


export const getListReportedPostsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListReportedPostsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listReportedPosts>>, QueryKey, ListReportedPostsParams['cursor']> = ({ signal, pageParam }) => listReportedPosts(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> }
}

export type ListReportedPostsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listReportedPosts>>>
export type ListReportedPostsInfiniteQueryError = ErrorType<ErrorBody>


export function useListReportedPostsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListReportedPostsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReportedPosts>>,
          TError,
          Awaited<ReturnType<typeof listReportedPosts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> }
export function useListReportedPostsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReportedPosts>>,
          TError,
          Awaited<ReturnType<typeof listReportedPosts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> }
export function useListReportedPostsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> }
export function useListReportedPostsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData, QueryKey, ListReportedPostsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> } {

  const queryOptions = getListReportedPostsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listReportedPosts>>, ListReportedPostsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListReportedPostsQueryOptions = <TData = Awaited<ReturnType<typeof listReportedPosts>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListReportedPostsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listReportedPosts>>> = ({ signal }) => listReportedPosts(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> }
}

export type ListReportedPostsQueryResult = NonNullable<Awaited<ReturnType<typeof listReportedPosts>>>
export type ListReportedPostsQueryError = ErrorType<ErrorBody>


export function useListReportedPosts<TData = Awaited<ReturnType<typeof listReportedPosts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListReportedPostsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReportedPosts>>,
          TError,
          Awaited<ReturnType<typeof listReportedPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> }
export function useListReportedPosts<TData = Awaited<ReturnType<typeof listReportedPosts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReportedPosts>>,
          TError,
          Awaited<ReturnType<typeof listReportedPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> }
export function useListReportedPosts<TData = Awaited<ReturnType<typeof listReportedPosts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> }
export function useListReportedPosts<TData = Awaited<ReturnType<typeof listReportedPosts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListReportedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReportedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> } {

  const queryOptions = getListReportedPostsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listReportedPosts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getRequestCounts = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestCounts>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/request-counts`, method: 'GET', signal
    },
      options);
    }




export const getGetRequestCountsQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/request-counts`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getRequestCounts>>, ErrorType<ErrorBody>>;
    }


export const getGetRequestCountsQueryOptions = <TData = Awaited<ReturnType<typeof getRequestCounts>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRequestCountsQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRequestCounts>>> = ({ signal }) => getRequestCounts(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> }
}

export type GetRequestCountsQueryResult = NonNullable<Awaited<ReturnType<typeof getRequestCounts>>>
export type GetRequestCountsQueryError = ErrorType<ErrorBody>


export function useGetRequestCounts<TData = Awaited<ReturnType<typeof getRequestCounts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequestCounts>>,
          TError,
          Awaited<ReturnType<typeof getRequestCounts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> }
export function useGetRequestCounts<TData = Awaited<ReturnType<typeof getRequestCounts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequestCounts>>,
          TError,
          Awaited<ReturnType<typeof getRequestCounts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> }
export function useGetRequestCounts<TData = Awaited<ReturnType<typeof getRequestCounts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> }
export function useGetRequestCounts<TData = Awaited<ReturnType<typeof getRequestCounts>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestCounts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> } {

  const queryOptions = getGetRequestCountsQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestCounts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getRequestMapCenter = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestMapCenter>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/request-map-center`, method: 'GET', signal
    },
      options);
    }




export const getGetRequestMapCenterQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/request-map-center`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, ErrorType<ErrorBody>>;
    }


export const getGetRequestMapCenterQueryOptions = <TData = Awaited<ReturnType<typeof getRequestMapCenter>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRequestMapCenterQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRequestMapCenter>>> = ({ signal }) => getRequestMapCenter(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> }
}

export type GetRequestMapCenterQueryResult = NonNullable<Awaited<ReturnType<typeof getRequestMapCenter>>>
export type GetRequestMapCenterQueryError = ErrorType<ErrorBody>


export function useGetRequestMapCenter<TData = Awaited<ReturnType<typeof getRequestMapCenter>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequestMapCenter>>,
          TError,
          Awaited<ReturnType<typeof getRequestMapCenter>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> }
export function useGetRequestMapCenter<TData = Awaited<ReturnType<typeof getRequestMapCenter>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequestMapCenter>>,
          TError,
          Awaited<ReturnType<typeof getRequestMapCenter>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> }
export function useGetRequestMapCenter<TData = Awaited<ReturnType<typeof getRequestMapCenter>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> }
export function useGetRequestMapCenter<TData = Awaited<ReturnType<typeof getRequestMapCenter>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequestMapCenter>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> } {

  const queryOptions = getGetRequestMapCenterQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequestMapCenter>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listRequests = (
    condoId: string,
    params?: ListRequestsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/requests`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListRequestsInfiniteQueryKey = (condoId: string,
    params?: ListRequestsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/requests`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListRequestsQueryKey = (condoId: string,
    params?: ListRequestsParams,) => {
    const queryKey = [
    `/condos/${condoId}/requests`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listRequests>>, ErrorType<ErrorBody>>;
    }


export const getListRequestsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRequestsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRequests>>, QueryKey, ListRequestsParams['cursor']> = ({ signal, pageParam }) => listRequests(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> }
}

export type ListRequestsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listRequests>>>
export type ListRequestsInfiniteQueryError = ErrorType<ErrorBody>


export function useListRequestsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListRequestsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequests>>,
          TError,
          Awaited<ReturnType<typeof listRequests>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> }
export function useListRequestsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequests>>,
          TError,
          Awaited<ReturnType<typeof listRequests>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> }
export function useListRequestsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> }
export function useListRequestsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData, QueryKey, ListRequestsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> } {

  const queryOptions = getListRequestsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequests>>, ListRequestsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListRequestsQueryOptions = <TData = Awaited<ReturnType<typeof listRequests>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRequestsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRequests>>> = ({ signal }) => listRequests(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> }
}

export type ListRequestsQueryResult = NonNullable<Awaited<ReturnType<typeof listRequests>>>
export type ListRequestsQueryError = ErrorType<ErrorBody>


export function useListRequests<TData = Awaited<ReturnType<typeof listRequests>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListRequestsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequests>>,
          TError,
          Awaited<ReturnType<typeof listRequests>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> }
export function useListRequests<TData = Awaited<ReturnType<typeof listRequests>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequests>>,
          TError,
          Awaited<ReturnType<typeof listRequests>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> }
export function useListRequests<TData = Awaited<ReturnType<typeof listRequests>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> }
export function useListRequests<TData = Awaited<ReturnType<typeof listRequests>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListRequestsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequests>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> } {

  const queryOptions = getListRequestsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequests>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const fileRequest = (
    condoId: string,
    requestInput: RequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/requests`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestInput, signal
    },
      options);
    }




export const getFileRequestMutationKey = () => ['fileRequest'] as const;

export const getFileRequestMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof fileRequest>>, TError,FileRequestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof fileRequest>>, TError,FileRequestMutationVariables, TContext> => {

const mutationKey = getFileRequestMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof fileRequest>>, FileRequestMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  fileRequest(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type FileRequestMutationResult = NonNullable<Awaited<ReturnType<typeof fileRequest>>>
    export type FileRequestMutationBody = RequestInput
    export type FileRequestMutationError = ErrorType<ErrorBody>
    export type FileRequestMutationVariables = {condoId: string;data: RequestInput}

    export const useFileRequest = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof fileRequest>>, TError,FileRequestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof fileRequest>>,
        TError,
        FileRequestMutationVariables,
        TContext
      > => {
      return useMutation(getFileRequestMutationOptions(options), queryClient);
    }

export const listSavingIdeas = (
    condoId: string,
    params?: ListSavingIdeasParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<IdeaLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/saving-ideas`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListSavingIdeasInfiniteQueryKey = (condoId: string,
    params?: ListSavingIdeasParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/saving-ideas`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListSavingIdeasQueryKey = (condoId: string,
    params?: ListSavingIdeasParams,) => {
    const queryKey = [
    `/condos/${condoId}/saving-ideas`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listSavingIdeas>>, ErrorType<ErrorBody>>;
    }


export const getListSavingIdeasInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSavingIdeasInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSavingIdeas>>, QueryKey, ListSavingIdeasParams['cursor']> = ({ signal, pageParam }) => listSavingIdeas(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> }
}

export type ListSavingIdeasInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listSavingIdeas>>>
export type ListSavingIdeasInfiniteQueryError = ErrorType<ErrorBody>


export function useListSavingIdeasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListSavingIdeasParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavingIdeas>>,
          TError,
          Awaited<ReturnType<typeof listSavingIdeas>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> }
export function useListSavingIdeasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavingIdeas>>,
          TError,
          Awaited<ReturnType<typeof listSavingIdeas>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> }
export function useListSavingIdeasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> }
export function useListSavingIdeasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData, QueryKey, ListSavingIdeasParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> } {

  const queryOptions = getListSavingIdeasInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSavingIdeas>>, ListSavingIdeasParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListSavingIdeasQueryOptions = <TData = Awaited<ReturnType<typeof listSavingIdeas>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSavingIdeasQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSavingIdeas>>> = ({ signal }) => listSavingIdeas(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> }
}

export type ListSavingIdeasQueryResult = NonNullable<Awaited<ReturnType<typeof listSavingIdeas>>>
export type ListSavingIdeasQueryError = ErrorType<ErrorBody>


export function useListSavingIdeas<TData = Awaited<ReturnType<typeof listSavingIdeas>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListSavingIdeasParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavingIdeas>>,
          TError,
          Awaited<ReturnType<typeof listSavingIdeas>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> }
export function useListSavingIdeas<TData = Awaited<ReturnType<typeof listSavingIdeas>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavingIdeas>>,
          TError,
          Awaited<ReturnType<typeof listSavingIdeas>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> }
export function useListSavingIdeas<TData = Awaited<ReturnType<typeof listSavingIdeas>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> }
export function useListSavingIdeas<TData = Awaited<ReturnType<typeof listSavingIdeas>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSavingIdeasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavingIdeas>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> } {

  const queryOptions = getListSavingIdeasQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavingIdeas>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const proposeSavingIdea = (
    condoId: string,
    ideaInput: IdeaInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<IdeaLine>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/saving-ideas`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ideaInput, signal
    },
      options);
    }




export const getProposeSavingIdeaMutationKey = () => ['proposeSavingIdea'] as const;

export const getProposeSavingIdeaMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof proposeSavingIdea>>, TError,ProposeSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof proposeSavingIdea>>, TError,ProposeSavingIdeaMutationVariables, TContext> => {

const mutationKey = getProposeSavingIdeaMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof proposeSavingIdea>>, ProposeSavingIdeaMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  proposeSavingIdea(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ProposeSavingIdeaMutationResult = NonNullable<Awaited<ReturnType<typeof proposeSavingIdea>>>
    export type ProposeSavingIdeaMutationBody = IdeaInput
    export type ProposeSavingIdeaMutationError = ErrorType<ErrorBody>
    export type ProposeSavingIdeaMutationVariables = {condoId: string;data: IdeaInput}

    export const useProposeSavingIdea = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof proposeSavingIdea>>, TError,ProposeSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof proposeSavingIdea>>,
        TError,
        ProposeSavingIdeaMutationVariables,
        TContext
      > => {
      return useMutation(getProposeSavingIdeaMutationOptions(options), queryClient);
    }

export const getSavingsOverview = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<SavingsOverview>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/savings`, method: 'GET', signal
    },
      options);
    }




export const getGetSavingsOverviewQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/savings`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getSavingsOverview>>, ErrorType<ErrorBody>>;
    }


export const getGetSavingsOverviewQueryOptions = <TData = Awaited<ReturnType<typeof getSavingsOverview>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSavingsOverviewQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSavingsOverview>>> = ({ signal }) => getSavingsOverview(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> }
}

export type GetSavingsOverviewQueryResult = NonNullable<Awaited<ReturnType<typeof getSavingsOverview>>>
export type GetSavingsOverviewQueryError = ErrorType<ErrorBody>


export function useGetSavingsOverview<TData = Awaited<ReturnType<typeof getSavingsOverview>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSavingsOverview>>,
          TError,
          Awaited<ReturnType<typeof getSavingsOverview>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> }
export function useGetSavingsOverview<TData = Awaited<ReturnType<typeof getSavingsOverview>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSavingsOverview>>,
          TError,
          Awaited<ReturnType<typeof getSavingsOverview>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> }
export function useGetSavingsOverview<TData = Awaited<ReturnType<typeof getSavingsOverview>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> }
export function useGetSavingsOverview<TData = Awaited<ReturnType<typeof getSavingsOverview>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSavingsOverview>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> } {

  const queryOptions = getGetSavingsOverviewQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSavingsOverview>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listSpendingAlerts = (
    condoId: string,
    params?: ListSpendingAlertsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AlertLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/spending-alerts`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListSpendingAlertsInfiniteQueryKey = (condoId: string,
    params?: ListSpendingAlertsParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/spending-alerts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListSpendingAlertsQueryKey = (condoId: string,
    params?: ListSpendingAlertsParams,) => {
    const queryKey = [
    `/condos/${condoId}/spending-alerts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, ErrorType<ErrorBody>>;
    }


export const getListSpendingAlertsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSpendingAlertsInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSpendingAlerts>>, QueryKey, ListSpendingAlertsParams['cursor']> = ({ signal, pageParam }) => listSpendingAlerts(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> }
}

export type ListSpendingAlertsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listSpendingAlerts>>>
export type ListSpendingAlertsInfiniteQueryError = ErrorType<ErrorBody>


export function useListSpendingAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListSpendingAlertsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSpendingAlerts>>,
          TError,
          Awaited<ReturnType<typeof listSpendingAlerts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> }
export function useListSpendingAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSpendingAlerts>>,
          TError,
          Awaited<ReturnType<typeof listSpendingAlerts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> }
export function useListSpendingAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> }
export function useListSpendingAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData, QueryKey, ListSpendingAlertsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> } {

  const queryOptions = getListSpendingAlertsInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listSpendingAlerts>>, ListSpendingAlertsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListSpendingAlertsQueryOptions = <TData = Awaited<ReturnType<typeof listSpendingAlerts>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSpendingAlertsQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSpendingAlerts>>> = ({ signal }) => listSpendingAlerts(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> }
}

export type ListSpendingAlertsQueryResult = NonNullable<Awaited<ReturnType<typeof listSpendingAlerts>>>
export type ListSpendingAlertsQueryError = ErrorType<ErrorBody>


export function useListSpendingAlerts<TData = Awaited<ReturnType<typeof listSpendingAlerts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListSpendingAlertsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSpendingAlerts>>,
          TError,
          Awaited<ReturnType<typeof listSpendingAlerts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> }
export function useListSpendingAlerts<TData = Awaited<ReturnType<typeof listSpendingAlerts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSpendingAlerts>>,
          TError,
          Awaited<ReturnType<typeof listSpendingAlerts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> }
export function useListSpendingAlerts<TData = Awaited<ReturnType<typeof listSpendingAlerts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> }
export function useListSpendingAlerts<TData = Awaited<ReturnType<typeof listSpendingAlerts>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListSpendingAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSpendingAlerts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> } {

  const queryOptions = getListSpendingAlertsQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSpendingAlerts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getSpendingBreakdown = (
    condoId: string,
    params: GetSpendingBreakdownParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<CategoryBreakdown>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/spending-breakdown`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetSpendingBreakdownQueryKey = (condoId: string,
    params?: GetSpendingBreakdownParams,) => {
    const queryKey = [
    `/condos/${condoId}/spending-breakdown`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, ErrorType<ErrorBody>>;
    }


export const getGetSpendingBreakdownQueryOptions = <TData = Awaited<ReturnType<typeof getSpendingBreakdown>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: GetSpendingBreakdownParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSpendingBreakdownQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSpendingBreakdown>>> = ({ signal }) => getSpendingBreakdown(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> }
}

export type GetSpendingBreakdownQueryResult = NonNullable<Awaited<ReturnType<typeof getSpendingBreakdown>>>
export type GetSpendingBreakdownQueryError = ErrorType<ErrorBody>


export function useGetSpendingBreakdown<TData = Awaited<ReturnType<typeof getSpendingBreakdown>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetSpendingBreakdownParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingBreakdown>>,
          TError,
          Awaited<ReturnType<typeof getSpendingBreakdown>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> }
export function useGetSpendingBreakdown<TData = Awaited<ReturnType<typeof getSpendingBreakdown>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetSpendingBreakdownParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingBreakdown>>,
          TError,
          Awaited<ReturnType<typeof getSpendingBreakdown>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> }
export function useGetSpendingBreakdown<TData = Awaited<ReturnType<typeof getSpendingBreakdown>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetSpendingBreakdownParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> }
export function useGetSpendingBreakdown<TData = Awaited<ReturnType<typeof getSpendingBreakdown>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: GetSpendingBreakdownParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingBreakdown>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> } {

  const queryOptions = getGetSpendingBreakdownQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingBreakdown>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getSpendingSummary = (
    condoId: string,
    params?: GetSpendingSummaryParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<SpendingSummary>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/spending-summary`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetSpendingSummaryQueryKey = (condoId: string,
    params?: GetSpendingSummaryParams,) => {
    const queryKey = [
    `/condos/${condoId}/spending-summary`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getSpendingSummary>>, ErrorType<ErrorBody>>;
    }


export const getGetSpendingSummaryQueryOptions = <TData = Awaited<ReturnType<typeof getSpendingSummary>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: GetSpendingSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSpendingSummaryQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSpendingSummary>>> = ({ signal }) => getSpendingSummary(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> }
}

export type GetSpendingSummaryQueryResult = NonNullable<Awaited<ReturnType<typeof getSpendingSummary>>>
export type GetSpendingSummaryQueryError = ErrorType<ErrorBody>


export function useGetSpendingSummary<TData = Awaited<ReturnType<typeof getSpendingSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  GetSpendingSummaryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingSummary>>,
          TError,
          Awaited<ReturnType<typeof getSpendingSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> }
export function useGetSpendingSummary<TData = Awaited<ReturnType<typeof getSpendingSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetSpendingSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingSummary>>,
          TError,
          Awaited<ReturnType<typeof getSpendingSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> }
export function useGetSpendingSummary<TData = Awaited<ReturnType<typeof getSpendingSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetSpendingSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> }
export function useGetSpendingSummary<TData = Awaited<ReturnType<typeof getSpendingSummary>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: GetSpendingSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> } {

  const queryOptions = getGetSpendingSummaryQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingSummary>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const suggestBaseline = (
    condoId: string,
    params: SuggestBaselineParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<SuggestedBaseline>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/suggested-baseline`, method: 'GET',
        params, signal
    },
      options);
    }




export const getSuggestBaselineQueryKey = (condoId: string,
    params?: SuggestBaselineParams,) => {
    const queryKey = [
    `/condos/${condoId}/suggested-baseline`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof suggestBaseline>>, ErrorType<ErrorBody>>;
    }


export const getSuggestBaselineQueryOptions = <TData = Awaited<ReturnType<typeof suggestBaseline>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params: SuggestBaselineParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getSuggestBaselineQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof suggestBaseline>>> = ({ signal }) => suggestBaseline(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> }
}

export type SuggestBaselineQueryResult = NonNullable<Awaited<ReturnType<typeof suggestBaseline>>>
export type SuggestBaselineQueryError = ErrorType<ErrorBody>


export function useSuggestBaseline<TData = Awaited<ReturnType<typeof suggestBaseline>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: SuggestBaselineParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestBaseline>>,
          TError,
          Awaited<ReturnType<typeof suggestBaseline>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> }
export function useSuggestBaseline<TData = Awaited<ReturnType<typeof suggestBaseline>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: SuggestBaselineParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestBaseline>>,
          TError,
          Awaited<ReturnType<typeof suggestBaseline>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> }
export function useSuggestBaseline<TData = Awaited<ReturnType<typeof suggestBaseline>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: SuggestBaselineParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> }
export function useSuggestBaseline<TData = Awaited<ReturnType<typeof suggestBaseline>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: SuggestBaselineParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestBaseline>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> } {

  const queryOptions = getSuggestBaselineQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestBaseline>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const suggestSuppliers = (
    condoId: string,
    params?: SuggestSuppliersParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<SupplierSuggestionItems>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/supplier-suggestions`, method: 'GET',
        params, signal
    },
      options);
    }




export const getSuggestSuppliersInfiniteQueryKey = (condoId: string,
    params?: SuggestSuppliersParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/supplier-suggestions`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getSuggestSuppliersQueryKey = (condoId: string,
    params?: SuggestSuppliersParams,) => {
    const queryKey = [
    `/condos/${condoId}/supplier-suggestions`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof suggestSuppliers>>, ErrorType<ErrorBody>>;
    }


export const getSuggestSuppliersInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getSuggestSuppliersInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof suggestSuppliers>>, QueryKey, SuggestSuppliersParams['cursor']> = ({ signal, pageParam }) => suggestSuppliers(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> }
}

export type SuggestSuppliersInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof suggestSuppliers>>>
export type SuggestSuppliersInfiniteQueryError = ErrorType<ErrorBody>


export function useSuggestSuppliersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  SuggestSuppliersParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestSuppliers>>,
          TError,
          Awaited<ReturnType<typeof suggestSuppliers>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> }
export function useSuggestSuppliersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestSuppliers>>,
          TError,
          Awaited<ReturnType<typeof suggestSuppliers>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> }
export function useSuggestSuppliersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> }
export function useSuggestSuppliersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData, QueryKey, SuggestSuppliersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> } {

  const queryOptions = getSuggestSuppliersInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof suggestSuppliers>>, SuggestSuppliersParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getSuggestSuppliersQueryOptions = <TData = Awaited<ReturnType<typeof suggestSuppliers>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getSuggestSuppliersQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof suggestSuppliers>>> = ({ signal }) => suggestSuppliers(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> }
}

export type SuggestSuppliersQueryResult = NonNullable<Awaited<ReturnType<typeof suggestSuppliers>>>
export type SuggestSuppliersQueryError = ErrorType<ErrorBody>


export function useSuggestSuppliers<TData = Awaited<ReturnType<typeof suggestSuppliers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  SuggestSuppliersParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestSuppliers>>,
          TError,
          Awaited<ReturnType<typeof suggestSuppliers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> }
export function useSuggestSuppliers<TData = Awaited<ReturnType<typeof suggestSuppliers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof suggestSuppliers>>,
          TError,
          Awaited<ReturnType<typeof suggestSuppliers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> }
export function useSuggestSuppliers<TData = Awaited<ReturnType<typeof suggestSuppliers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> }
export function useSuggestSuppliers<TData = Awaited<ReturnType<typeof suggestSuppliers>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: SuggestSuppliersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof suggestSuppliers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> } {

  const queryOptions = getSuggestSuppliersQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof suggestSuppliers>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listTenders = (
    condoId: string,
    params?: ListTendersParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<TenderLinePage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/tenders`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListTendersInfiniteQueryKey = (condoId: string,
    params?: ListTendersParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/tenders`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListTendersQueryKey = (condoId: string,
    params?: ListTendersParams,) => {
    const queryKey = [
    `/condos/${condoId}/tenders`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listTenders>>, ErrorType<ErrorBody>>;
    }


export const getListTendersInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListTendersInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listTenders>>, QueryKey, ListTendersParams['cursor']> = ({ signal, pageParam }) => listTenders(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> }
}

export type ListTendersInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listTenders>>>
export type ListTendersInfiniteQueryError = ErrorType<ErrorBody>


export function useListTendersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListTendersParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTenders>>,
          TError,
          Awaited<ReturnType<typeof listTenders>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> }
export function useListTendersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTenders>>,
          TError,
          Awaited<ReturnType<typeof listTenders>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> }
export function useListTendersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> }
export function useListTendersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData, QueryKey, ListTendersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> } {

  const queryOptions = getListTendersInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listTenders>>, ListTendersParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListTendersQueryOptions = <TData = Awaited<ReturnType<typeof listTenders>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListTendersQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listTenders>>> = ({ signal }) => listTenders(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> }
}

export type ListTendersQueryResult = NonNullable<Awaited<ReturnType<typeof listTenders>>>
export type ListTendersQueryError = ErrorType<ErrorBody>


export function useListTenders<TData = Awaited<ReturnType<typeof listTenders>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListTendersParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTenders>>,
          TError,
          Awaited<ReturnType<typeof listTenders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> }
export function useListTenders<TData = Awaited<ReturnType<typeof listTenders>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTenders>>,
          TError,
          Awaited<ReturnType<typeof listTenders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> }
export function useListTenders<TData = Awaited<ReturnType<typeof listTenders>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> }
export function useListTenders<TData = Awaited<ReturnType<typeof listTenders>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListTendersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTenders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> } {

  const queryOptions = getListTendersQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listTenders>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const openTender = (
    condoId: string,
    tenderInput: TenderInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<TenderDetail>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/tenders`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: tenderInput, signal
    },
      options);
    }




export const getOpenTenderMutationKey = () => ['openTender'] as const;

export const getOpenTenderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openTender>>, TError,OpenTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof openTender>>, TError,OpenTenderMutationVariables, TContext> => {

const mutationKey = getOpenTenderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof openTender>>, OpenTenderMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  openTender(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type OpenTenderMutationResult = NonNullable<Awaited<ReturnType<typeof openTender>>>
    export type OpenTenderMutationBody = TenderInput
    export type OpenTenderMutationError = ErrorType<ErrorBody>
    export type OpenTenderMutationVariables = {condoId: string;data: TenderInput}

    export const useOpenTender = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof openTender>>, TError,OpenTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof openTender>>,
        TError,
        OpenTenderMutationVariables,
        TContext
      > => {
      return useMutation(getOpenTenderMutationOptions(options), queryClient);
    }

export const listUnitDirectory = (
    condoId: string,
    params?: ListUnitDirectoryParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<DirectoryUnitPage>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/unit-directory`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListUnitDirectoryInfiniteQueryKey = (condoId: string,
    params?: ListUnitDirectoryParams,) => {
    const queryKey = [
    'infinite', `/condos/${condoId}/unit-directory`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListUnitDirectoryQueryKey = (condoId: string,
    params?: ListUnitDirectoryParams,) => {
    const queryKey = [
    `/condos/${condoId}/unit-directory`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listUnitDirectory>>, ErrorType<ErrorBody>>;
    }


export const getListUnitDirectoryInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListUnitDirectoryInfiniteQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listUnitDirectory>>, QueryKey, ListUnitDirectoryParams['cursor']> = ({ signal, pageParam }) => listUnitDirectory(condoId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> }
}

export type ListUnitDirectoryInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listUnitDirectory>>>
export type ListUnitDirectoryInfiniteQueryError = ErrorType<ErrorBody>


export function useListUnitDirectoryInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListUnitDirectoryParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnitDirectory>>,
          TError,
          Awaited<ReturnType<typeof listUnitDirectory>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> }
export function useListUnitDirectoryInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnitDirectory>>,
          TError,
          Awaited<ReturnType<typeof listUnitDirectory>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> }
export function useListUnitDirectoryInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> }
export function useListUnitDirectoryInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData, QueryKey, ListUnitDirectoryParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> } {

  const queryOptions = getListUnitDirectoryInfiniteQueryOptions(condoId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listUnitDirectory>>, ListUnitDirectoryParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListUnitDirectoryQueryOptions = <TData = Awaited<ReturnType<typeof listUnitDirectory>>, TError = ErrorType<ErrorBody>>(condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListUnitDirectoryQueryKey(condoId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listUnitDirectory>>> = ({ signal }) => listUnitDirectory(condoId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> }
}

export type ListUnitDirectoryQueryResult = NonNullable<Awaited<ReturnType<typeof listUnitDirectory>>>
export type ListUnitDirectoryQueryError = ErrorType<ErrorBody>


export function useListUnitDirectory<TData = Awaited<ReturnType<typeof listUnitDirectory>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params: undefined |  ListUnitDirectoryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnitDirectory>>,
          TError,
          Awaited<ReturnType<typeof listUnitDirectory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> }
export function useListUnitDirectory<TData = Awaited<ReturnType<typeof listUnitDirectory>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnitDirectory>>,
          TError,
          Awaited<ReturnType<typeof listUnitDirectory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> }
export function useListUnitDirectory<TData = Awaited<ReturnType<typeof listUnitDirectory>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> }
export function useListUnitDirectory<TData = Awaited<ReturnType<typeof listUnitDirectory>>, TError = ErrorType<ErrorBody>>(
 condoId: string,
    params?: ListUnitDirectoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnitDirectory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> } {

  const queryOptions = getListUnitDirectoryQueryOptions(condoId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnitDirectory>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listUnits = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnitDetailItems>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/units`, method: 'GET', signal
    },
      options);
    }




export const getListUnitsQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/units`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listUnits>>, ErrorType<ErrorBody>>;
    }


export const getListUnitsQueryOptions = <TData = Awaited<ReturnType<typeof listUnits>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListUnitsQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listUnits>>> = ({ signal }) => listUnits(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> }
}

export type ListUnitsQueryResult = NonNullable<Awaited<ReturnType<typeof listUnits>>>
export type ListUnitsQueryError = ErrorType<ErrorBody>


export function useListUnits<TData = Awaited<ReturnType<typeof listUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnits>>,
          TError,
          Awaited<ReturnType<typeof listUnits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> }
export function useListUnits<TData = Awaited<ReturnType<typeof listUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUnits>>,
          TError,
          Awaited<ReturnType<typeof listUnits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> }
export function useListUnits<TData = Awaited<ReturnType<typeof listUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> }
export function useListUnits<TData = Awaited<ReturnType<typeof listUnits>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUnits>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> } {

  const queryOptions = getListUnitsQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUnits>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const replaceUnits = (
    condoId: string,
    unitList: UnitList,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/units`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: unitList, signal
    },
      options);
    }




export const getReplaceUnitsMutationKey = () => ['replaceUnits'] as const;

export const getReplaceUnitsMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof replaceUnits>>, TError,ReplaceUnitsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof replaceUnits>>, TError,ReplaceUnitsMutationVariables, TContext> => {

const mutationKey = getReplaceUnitsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof replaceUnits>>, ReplaceUnitsMutationVariables> = (props) => {
          const {condoId,data} = props ?? {};

          return  replaceUnits(condoId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReplaceUnitsMutationResult = NonNullable<Awaited<ReturnType<typeof replaceUnits>>>
    export type ReplaceUnitsMutationBody = UnitList
    export type ReplaceUnitsMutationError = ErrorType<ErrorBody>
    export type ReplaceUnitsMutationVariables = {condoId: string;data: UnitList}

    export const useReplaceUnits = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof replaceUnits>>, TError,ReplaceUnitsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof replaceUnits>>,
        TError,
        ReplaceUnitsMutationVariables,
        TContext
      > => {
      return useMutation(getReplaceUnitsMutationOptions(options), queryClient);
    }

/**
 * The latest three urgent notices.
 */
export const listUrgentNotices = (
    condoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeedPostItems>(
      {url: `/condos/${encodeURIComponent(String(condoId))}/urgent-notices`, method: 'GET', signal
    },
      options);
    }




export const getListUrgentNoticesQueryKey = (condoId: string,) => {
    const queryKey = [
    `/condos/${condoId}/urgent-notices`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listUrgentNotices>>, ErrorType<ErrorBody>>;
    }


export const getListUrgentNoticesQueryOptions = <TData = Awaited<ReturnType<typeof listUrgentNotices>>, TError = ErrorType<ErrorBody>>(condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListUrgentNoticesQueryKey(condoId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listUrgentNotices>>> = ({ signal }) => listUrgentNotices(condoId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: condoId !== null && condoId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> }
}

export type ListUrgentNoticesQueryResult = NonNullable<Awaited<ReturnType<typeof listUrgentNotices>>>
export type ListUrgentNoticesQueryError = ErrorType<ErrorBody>


/** The latest three urgent notices. */
export function useListUrgentNotices<TData = Awaited<ReturnType<typeof listUrgentNotices>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUrgentNotices>>,
          TError,
          Awaited<ReturnType<typeof listUrgentNotices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> }
/** The latest three urgent notices. */
export function useListUrgentNotices<TData = Awaited<ReturnType<typeof listUrgentNotices>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listUrgentNotices>>,
          TError,
          Awaited<ReturnType<typeof listUrgentNotices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> }
/** The latest three urgent notices. */
export function useListUrgentNotices<TData = Awaited<ReturnType<typeof listUrgentNotices>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> }
/** The latest three urgent notices. */
export function useListUrgentNotices<TData = Awaited<ReturnType<typeof listUrgentNotices>>, TError = ErrorType<ErrorBody>>(
 condoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listUrgentNotices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> } {

  const queryOptions = getListUrgentNoticesQueryOptions(condoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listUrgentNotices>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getContract = (
    contractId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ContractLine>(
      {url: `/contracts/${encodeURIComponent(String(contractId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetContractQueryKey = (contractId: string,) => {
    const queryKey = [
    `/contracts/${contractId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getContract>>, ErrorType<ErrorBody>>;
    }


export const getGetContractQueryOptions = <TData = Awaited<ReturnType<typeof getContract>>, TError = ErrorType<ErrorBody>>(contractId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetContractQueryKey(contractId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getContract>>> = ({ signal }) => getContract(contractId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: contractId !== null && contractId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> }
}

export type GetContractQueryResult = NonNullable<Awaited<ReturnType<typeof getContract>>>
export type GetContractQueryError = ErrorType<ErrorBody>


export function useGetContract<TData = Awaited<ReturnType<typeof getContract>>, TError = ErrorType<ErrorBody>>(
 contractId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getContract>>,
          TError,
          Awaited<ReturnType<typeof getContract>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> }
export function useGetContract<TData = Awaited<ReturnType<typeof getContract>>, TError = ErrorType<ErrorBody>>(
 contractId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getContract>>,
          TError,
          Awaited<ReturnType<typeof getContract>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> }
export function useGetContract<TData = Awaited<ReturnType<typeof getContract>>, TError = ErrorType<ErrorBody>>(
 contractId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> }
export function useGetContract<TData = Awaited<ReturnType<typeof getContract>>, TError = ErrorType<ErrorBody>>(
 contractId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getContract>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> } {

  const queryOptions = getGetContractQueryOptions(contractId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getContract>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateContract = (
    contractId: string,
    contractInput: ContractInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/contracts/${encodeURIComponent(String(contractId))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: contractInput, signal
    },
      options);
    }




export const getUpdateContractMutationKey = () => ['updateContract'] as const;

export const getUpdateContractMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateContract>>, TError,UpdateContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateContract>>, TError,UpdateContractMutationVariables, TContext> => {

const mutationKey = getUpdateContractMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateContract>>, UpdateContractMutationVariables> = (props) => {
          const {contractId,data} = props ?? {};

          return  updateContract(contractId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateContractMutationResult = NonNullable<Awaited<ReturnType<typeof updateContract>>>
    export type UpdateContractMutationBody = ContractInput
    export type UpdateContractMutationError = ErrorType<ErrorBody>
    export type UpdateContractMutationVariables = {contractId: string;data: ContractInput}

    export const useUpdateContract = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateContract>>, TError,UpdateContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateContract>>,
        TError,
        UpdateContractMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateContractMutationOptions(options), queryClient);
    }

export const endContract = (
    contractId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/contracts/${encodeURIComponent(String(contractId))}/end`, method: 'POST', signal
    },
      options);
    }




export const getEndContractMutationKey = () => ['endContract'] as const;

export const getEndContractMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endContract>>, TError,EndContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof endContract>>, TError,EndContractMutationVariables, TContext> => {

const mutationKey = getEndContractMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof endContract>>, EndContractMutationVariables> = (props) => {
          const {contractId} = props ?? {};

          return  endContract(contractId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type EndContractMutationResult = NonNullable<Awaited<ReturnType<typeof endContract>>>

    export type EndContractMutationError = ErrorType<ErrorBody>
    export type EndContractMutationVariables = {contractId: string}

    export const useEndContract = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endContract>>, TError,EndContractMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof endContract>>,
        TError,
        EndContractMutationVariables,
        TContext
      > => {
      return useMutation(getEndContractMutationOptions(options), queryClient);
    }

export const confirmExpenseDraft = (
    expenseId: string,
    expenseInput: ExpenseInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseDetail>(
      {url: `/expense-drafts/${encodeURIComponent(String(expenseId))}/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: expenseInput, signal
    },
      options);
    }




export const getConfirmExpenseDraftMutationKey = () => ['confirmExpenseDraft'] as const;

export const getConfirmExpenseDraftMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmExpenseDraft>>, TError,ConfirmExpenseDraftMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof confirmExpenseDraft>>, TError,ConfirmExpenseDraftMutationVariables, TContext> => {

const mutationKey = getConfirmExpenseDraftMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof confirmExpenseDraft>>, ConfirmExpenseDraftMutationVariables> = (props) => {
          const {expenseId,data} = props ?? {};

          return  confirmExpenseDraft(expenseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ConfirmExpenseDraftMutationResult = NonNullable<Awaited<ReturnType<typeof confirmExpenseDraft>>>
    export type ConfirmExpenseDraftMutationBody = ExpenseInput
    export type ConfirmExpenseDraftMutationError = ErrorType<ErrorBody>
    export type ConfirmExpenseDraftMutationVariables = {expenseId: string;data: ExpenseInput}

    export const useConfirmExpenseDraft = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmExpenseDraft>>, TError,ConfirmExpenseDraftMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof confirmExpenseDraft>>,
        TError,
        ConfirmExpenseDraftMutationVariables,
        TContext
      > => {
      return useMutation(getConfirmExpenseDraftMutationOptions(options), queryClient);
    }

export const skipExpenseDraft = (
    expenseId: string,
    draftSkip: DraftSkip,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/expense-drafts/${encodeURIComponent(String(expenseId))}/skip`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: draftSkip, signal
    },
      options);
    }




export const getSkipExpenseDraftMutationKey = () => ['skipExpenseDraft'] as const;

export const getSkipExpenseDraftMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof skipExpenseDraft>>, TError,SkipExpenseDraftMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof skipExpenseDraft>>, TError,SkipExpenseDraftMutationVariables, TContext> => {

const mutationKey = getSkipExpenseDraftMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof skipExpenseDraft>>, SkipExpenseDraftMutationVariables> = (props) => {
          const {expenseId,data} = props ?? {};

          return  skipExpenseDraft(expenseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SkipExpenseDraftMutationResult = NonNullable<Awaited<ReturnType<typeof skipExpenseDraft>>>
    export type SkipExpenseDraftMutationBody = DraftSkip
    export type SkipExpenseDraftMutationError = ErrorType<ErrorBody>
    export type SkipExpenseDraftMutationVariables = {expenseId: string;data: DraftSkip}

    export const useSkipExpenseDraft = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof skipExpenseDraft>>, TError,SkipExpenseDraftMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof skipExpenseDraft>>,
        TError,
        SkipExpenseDraftMutationVariables,
        TContext
      > => {
      return useMutation(getSkipExpenseDraftMutationOptions(options), queryClient);
    }

export const answerExpenseQuestion = (
    questionId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/expense-questions/${encodeURIComponent(String(questionId))}/answer`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getAnswerExpenseQuestionMutationKey = () => ['answerExpenseQuestion'] as const;

export const getAnswerExpenseQuestionMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof answerExpenseQuestion>>, TError,AnswerExpenseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof answerExpenseQuestion>>, TError,AnswerExpenseQuestionMutationVariables, TContext> => {

const mutationKey = getAnswerExpenseQuestionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof answerExpenseQuestion>>, AnswerExpenseQuestionMutationVariables> = (props) => {
          const {questionId,data} = props ?? {};

          return  answerExpenseQuestion(questionId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AnswerExpenseQuestionMutationResult = NonNullable<Awaited<ReturnType<typeof answerExpenseQuestion>>>
    export type AnswerExpenseQuestionMutationBody = FinanceNote
    export type AnswerExpenseQuestionMutationError = ErrorType<ErrorBody>
    export type AnswerExpenseQuestionMutationVariables = {questionId: string;data: FinanceNote}

    export const useAnswerExpenseQuestion = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof answerExpenseQuestion>>, TError,AnswerExpenseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof answerExpenseQuestion>>,
        TError,
        AnswerExpenseQuestionMutationVariables,
        TContext
      > => {
      return useMutation(getAnswerExpenseQuestionMutationOptions(options), queryClient);
    }

export const getExpense = (
    expenseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseDetail>(
      {url: `/expenses/${encodeURIComponent(String(expenseId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetExpenseQueryKey = (expenseId: string,) => {
    const queryKey = [
    `/expenses/${expenseId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getExpense>>, ErrorType<ErrorBody>>;
    }


export const getGetExpenseQueryOptions = <TData = Awaited<ReturnType<typeof getExpense>>, TError = ErrorType<ErrorBody>>(expenseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetExpenseQueryKey(expenseId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getExpense>>> = ({ signal }) => getExpense(expenseId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: expenseId !== null && expenseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> }
}

export type GetExpenseQueryResult = NonNullable<Awaited<ReturnType<typeof getExpense>>>
export type GetExpenseQueryError = ErrorType<ErrorBody>


export function useGetExpense<TData = Awaited<ReturnType<typeof getExpense>>, TError = ErrorType<ErrorBody>>(
 expenseId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpense>>,
          TError,
          Awaited<ReturnType<typeof getExpense>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> }
export function useGetExpense<TData = Awaited<ReturnType<typeof getExpense>>, TError = ErrorType<ErrorBody>>(
 expenseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExpense>>,
          TError,
          Awaited<ReturnType<typeof getExpense>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> }
export function useGetExpense<TData = Awaited<ReturnType<typeof getExpense>>, TError = ErrorType<ErrorBody>>(
 expenseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> }
export function useGetExpense<TData = Awaited<ReturnType<typeof getExpense>>, TError = ErrorType<ErrorBody>>(
 expenseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExpense>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> } {

  const queryOptions = getGetExpenseQueryOptions(expenseId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getExpense>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const editExpense = (
    expenseId: string,
    expenseEdit: ExpenseEdit,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/expenses/${encodeURIComponent(String(expenseId))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: expenseEdit, signal
    },
      options);
    }




export const getEditExpenseMutationKey = () => ['editExpense'] as const;

export const getEditExpenseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof editExpense>>, TError,EditExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof editExpense>>, TError,EditExpenseMutationVariables, TContext> => {

const mutationKey = getEditExpenseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof editExpense>>, EditExpenseMutationVariables> = (props) => {
          const {expenseId,data} = props ?? {};

          return  editExpense(expenseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type EditExpenseMutationResult = NonNullable<Awaited<ReturnType<typeof editExpense>>>
    export type EditExpenseMutationBody = ExpenseEdit
    export type EditExpenseMutationError = ErrorType<ErrorBody>
    export type EditExpenseMutationVariables = {expenseId: string;data: ExpenseEdit}

    export const useEditExpense = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof editExpense>>, TError,EditExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof editExpense>>,
        TError,
        EditExpenseMutationVariables,
        TContext
      > => {
      return useMutation(getEditExpenseMutationOptions(options), queryClient);
    }

export const askExpenseQuestion = (
    expenseId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ExpenseDetail>(
      {url: `/expenses/${encodeURIComponent(String(expenseId))}/questions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getAskExpenseQuestionMutationKey = () => ['askExpenseQuestion'] as const;

export const getAskExpenseQuestionMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof askExpenseQuestion>>, TError,AskExpenseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof askExpenseQuestion>>, TError,AskExpenseQuestionMutationVariables, TContext> => {

const mutationKey = getAskExpenseQuestionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof askExpenseQuestion>>, AskExpenseQuestionMutationVariables> = (props) => {
          const {expenseId,data} = props ?? {};

          return  askExpenseQuestion(expenseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AskExpenseQuestionMutationResult = NonNullable<Awaited<ReturnType<typeof askExpenseQuestion>>>
    export type AskExpenseQuestionMutationBody = FinanceNote
    export type AskExpenseQuestionMutationError = ErrorType<ErrorBody>
    export type AskExpenseQuestionMutationVariables = {expenseId: string;data: FinanceNote}

    export const useAskExpenseQuestion = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof askExpenseQuestion>>, TError,AskExpenseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof askExpenseQuestion>>,
        TError,
        AskExpenseQuestionMutationVariables,
        TContext
      > => {
      return useMutation(getAskExpenseQuestionMutationOptions(options), queryClient);
    }

export const voidExpense = (
    expenseId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/expenses/${encodeURIComponent(String(expenseId))}/void`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getVoidExpenseMutationKey = () => ['voidExpense'] as const;

export const getVoidExpenseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof voidExpense>>, TError,VoidExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof voidExpense>>, TError,VoidExpenseMutationVariables, TContext> => {

const mutationKey = getVoidExpenseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof voidExpense>>, VoidExpenseMutationVariables> = (props) => {
          const {expenseId,data} = props ?? {};

          return  voidExpense(expenseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type VoidExpenseMutationResult = NonNullable<Awaited<ReturnType<typeof voidExpense>>>
    export type VoidExpenseMutationBody = FinanceNote
    export type VoidExpenseMutationError = ErrorType<ErrorBody>
    export type VoidExpenseMutationVariables = {expenseId: string;data: FinanceNote}

    export const useVoidExpense = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof voidExpense>>, TError,VoidExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof voidExpense>>,
        TError,
        VoidExpenseMutationVariables,
        TContext
      > => {
      return useMutation(getVoidExpenseMutationOptions(options), queryClient);
    }

export const getFeeRun = (
    feeRunId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeeRunSummary>(
      {url: `/fee-runs/${encodeURIComponent(String(feeRunId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetFeeRunQueryKey = (feeRunId: string,) => {
    const queryKey = [
    `/fee-runs/${feeRunId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getFeeRun>>, ErrorType<ErrorBody>>;
    }


export const getGetFeeRunQueryOptions = <TData = Awaited<ReturnType<typeof getFeeRun>>, TError = ErrorType<ErrorBody>>(feeRunId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetFeeRunQueryKey(feeRunId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getFeeRun>>> = ({ signal }) => getFeeRun(feeRunId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: feeRunId !== null && feeRunId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> }
}

export type GetFeeRunQueryResult = NonNullable<Awaited<ReturnType<typeof getFeeRun>>>
export type GetFeeRunQueryError = ErrorType<ErrorBody>


export function useGetFeeRun<TData = Awaited<ReturnType<typeof getFeeRun>>, TError = ErrorType<ErrorBody>>(
 feeRunId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFeeRun>>,
          TError,
          Awaited<ReturnType<typeof getFeeRun>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> }
export function useGetFeeRun<TData = Awaited<ReturnType<typeof getFeeRun>>, TError = ErrorType<ErrorBody>>(
 feeRunId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getFeeRun>>,
          TError,
          Awaited<ReturnType<typeof getFeeRun>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> }
export function useGetFeeRun<TData = Awaited<ReturnType<typeof getFeeRun>>, TError = ErrorType<ErrorBody>>(
 feeRunId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> }
export function useGetFeeRun<TData = Awaited<ReturnType<typeof getFeeRun>>, TError = ErrorType<ErrorBody>>(
 feeRunId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getFeeRun>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> } {

  const queryOptions = getGetFeeRunQueryOptions(feeRunId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getFeeRun>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const cancelFeeRun = (
    feeRunId: string,
    cancellation: Cancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/fee-runs/${encodeURIComponent(String(feeRunId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancellation, signal
    },
      options);
    }




export const getCancelFeeRunMutationKey = () => ['cancelFeeRun'] as const;

export const getCancelFeeRunMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelFeeRun>>, TError,CancelFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelFeeRun>>, TError,CancelFeeRunMutationVariables, TContext> => {

const mutationKey = getCancelFeeRunMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelFeeRun>>, CancelFeeRunMutationVariables> = (props) => {
          const {feeRunId,data} = props ?? {};

          return  cancelFeeRun(feeRunId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelFeeRunMutationResult = NonNullable<Awaited<ReturnType<typeof cancelFeeRun>>>
    export type CancelFeeRunMutationBody = Cancellation
    export type CancelFeeRunMutationError = ErrorType<ErrorBody>
    export type CancelFeeRunMutationVariables = {feeRunId: string;data: Cancellation}

    export const useCancelFeeRun = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelFeeRun>>, TError,CancelFeeRunMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelFeeRun>>,
        TError,
        CancelFeeRunMutationVariables,
        TContext
      > => {
      return useMutation(getCancelFeeRunMutationOptions(options), queryClient);
    }

/**
 * Store a photo (5 MB, 50 megapixels) or a PDF (10 MB) to attach by its id.
 */
export const uploadFile = (
    uploadFileBody: UploadFileBody,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`file`, uploadFileBody.file);

      return sendRequest<Attachment>(
      {url: `/files`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getUploadFileMutationKey = () => ['uploadFile'] as const;

export const getUploadFileMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadFile>>, TError,UploadFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof uploadFile>>, TError,UploadFileMutationVariables, TContext> => {

const mutationKey = getUploadFileMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof uploadFile>>, UploadFileMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  uploadFile(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UploadFileMutationResult = NonNullable<Awaited<ReturnType<typeof uploadFile>>>
    export type UploadFileMutationBody = UploadFileBody
    export type UploadFileMutationError = ErrorType<ErrorBody>
    export type UploadFileMutationVariables = {data: UploadFileBody}

    /** Store a photo (5 MB, 50 megapixels) or a PDF (10 MB) to attach by its id. */
export const useUploadFile = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadFile>>, TError,UploadFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof uploadFile>>,
        TError,
        UploadFileMutationVariables,
        TContext
      > => {
      return useMutation(getUploadFileMutationOptions(options), queryClient);
    }

/**
 * Serve a file to the holder of a signed URL.
 */
export const downloadFile = (
    fileId: string,
    params: DownloadFileParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/files/${encodeURIComponent(String(fileId))}`, method: 'GET',
        params,
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadFileQueryKey = (fileId: string,
    params?: DownloadFileParams,) => {
    const queryKey = [
    `/files/${fileId}`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadFile>>, ErrorType<ErrorBody>>;
    }


export const getDownloadFileQueryOptions = <TData = Awaited<ReturnType<typeof downloadFile>>, TError = ErrorType<ErrorBody>>(fileId: string,
    params: DownloadFileParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadFileQueryKey(fileId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadFile>>> = ({ signal }) => downloadFile(fileId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: fileId !== null && fileId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> }
}

export type DownloadFileQueryResult = NonNullable<Awaited<ReturnType<typeof downloadFile>>>
export type DownloadFileQueryError = ErrorType<ErrorBody>


/** Serve a file to the holder of a signed URL. */
export function useDownloadFile<TData = Awaited<ReturnType<typeof downloadFile>>, TError = ErrorType<ErrorBody>>(
 fileId: string,
    params: DownloadFileParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadFile>>,
          TError,
          Awaited<ReturnType<typeof downloadFile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> }
/** Serve a file to the holder of a signed URL. */
export function useDownloadFile<TData = Awaited<ReturnType<typeof downloadFile>>, TError = ErrorType<ErrorBody>>(
 fileId: string,
    params: DownloadFileParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadFile>>,
          TError,
          Awaited<ReturnType<typeof downloadFile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> }
/** Serve a file to the holder of a signed URL. */
export function useDownloadFile<TData = Awaited<ReturnType<typeof downloadFile>>, TError = ErrorType<ErrorBody>>(
 fileId: string,
    params: DownloadFileParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> }
/** Serve a file to the holder of a signed URL. */
export function useDownloadFile<TData = Awaited<ReturnType<typeof downloadFile>>, TError = ErrorType<ErrorBody>>(
 fileId: string,
    params: DownloadFileParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadFile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> } {

  const queryOptions = getDownloadFileQueryOptions(fileId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadFile>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getGroupPurchase = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<GroupPurchaseDetail>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetGroupPurchaseQueryKey = (purchaseId: string,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getGroupPurchase>>, ErrorType<ErrorBody>>;
    }


export const getGetGroupPurchaseQueryOptions = <TData = Awaited<ReturnType<typeof getGroupPurchase>>, TError = ErrorType<ErrorBody>>(purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetGroupPurchaseQueryKey(purchaseId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getGroupPurchase>>> = ({ signal }) => getGroupPurchase(purchaseId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> }
}

export type GetGroupPurchaseQueryResult = NonNullable<Awaited<ReturnType<typeof getGroupPurchase>>>
export type GetGroupPurchaseQueryError = ErrorType<ErrorBody>


export function useGetGroupPurchase<TData = Awaited<ReturnType<typeof getGroupPurchase>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getGroupPurchase>>,
          TError,
          Awaited<ReturnType<typeof getGroupPurchase>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> }
export function useGetGroupPurchase<TData = Awaited<ReturnType<typeof getGroupPurchase>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getGroupPurchase>>,
          TError,
          Awaited<ReturnType<typeof getGroupPurchase>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> }
export function useGetGroupPurchase<TData = Awaited<ReturnType<typeof getGroupPurchase>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> }
export function useGetGroupPurchase<TData = Awaited<ReturnType<typeof getGroupPurchase>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getGroupPurchase>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> } {

  const queryOptions = getGetGroupPurchaseQueryOptions(purchaseId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getGroupPurchase>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Replace the terms. Once anyone has committed, no price may rise.
 */
export const editGroupPurchase = (
    purchaseId: string,
    groupPurchaseTerms: GroupPurchaseTerms,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupPurchaseTerms, signal
    },
      options);
    }




export const getEditGroupPurchaseMutationKey = () => ['editGroupPurchase'] as const;

export const getEditGroupPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof editGroupPurchase>>, TError,EditGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof editGroupPurchase>>, TError,EditGroupPurchaseMutationVariables, TContext> => {

const mutationKey = getEditGroupPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof editGroupPurchase>>, EditGroupPurchaseMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  editGroupPurchase(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type EditGroupPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof editGroupPurchase>>>
    export type EditGroupPurchaseMutationBody = GroupPurchaseTerms
    export type EditGroupPurchaseMutationError = ErrorType<ErrorBody>
    export type EditGroupPurchaseMutationVariables = {purchaseId: string;data: GroupPurchaseTerms}

    /** Replace the terms. Once anyone has committed, no price may rise. */
export const useEditGroupPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof editGroupPurchase>>, TError,EditGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof editGroupPurchase>>,
        TError,
        EditGroupPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getEditGroupPurchaseMutationOptions(options), queryClient);
    }

/**
 * Cancel an open or succeeded campaign, refunding what was paid.
 */
export const cancelGroupPurchase = (
    purchaseId: string,
    cancellation: Cancellation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancellation, signal
    },
      options);
    }




export const getCancelGroupPurchaseMutationKey = () => ['cancelGroupPurchase'] as const;

export const getCancelGroupPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelGroupPurchase>>, TError,CancelGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelGroupPurchase>>, TError,CancelGroupPurchaseMutationVariables, TContext> => {

const mutationKey = getCancelGroupPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelGroupPurchase>>, CancelGroupPurchaseMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  cancelGroupPurchase(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelGroupPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof cancelGroupPurchase>>>
    export type CancelGroupPurchaseMutationBody = Cancellation
    export type CancelGroupPurchaseMutationError = ErrorType<ErrorBody>
    export type CancelGroupPurchaseMutationVariables = {purchaseId: string;data: Cancellation}

    /** Cancel an open or succeeded campaign, refunding what was paid. */
export const useCancelGroupPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelGroupPurchase>>, TError,CancelGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelGroupPurchase>>,
        TError,
        CancelGroupPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getCancelGroupPurchaseMutationOptions(options), queryClient);
    }

export const withdrawCommitment = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/commitment`, method: 'DELETE', signal
    },
      options);
    }




export const getWithdrawCommitmentMutationKey = () => ['withdrawCommitment'] as const;

export const getWithdrawCommitmentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawCommitment>>, TError,WithdrawCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof withdrawCommitment>>, TError,WithdrawCommitmentMutationVariables, TContext> => {

const mutationKey = getWithdrawCommitmentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof withdrawCommitment>>, WithdrawCommitmentMutationVariables> = (props) => {
          const {purchaseId} = props ?? {};

          return  withdrawCommitment(purchaseId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type WithdrawCommitmentMutationResult = NonNullable<Awaited<ReturnType<typeof withdrawCommitment>>>

    export type WithdrawCommitmentMutationError = ErrorType<ErrorBody>
    export type WithdrawCommitmentMutationVariables = {purchaseId: string}

    export const useWithdrawCommitment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawCommitment>>, TError,WithdrawCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof withdrawCommitment>>,
        TError,
        WithdrawCommitmentMutationVariables,
        TContext
      > => {
      return useMutation(getWithdrawCommitmentMutationOptions(options), queryClient);
    }

export const setCommitment = (
    purchaseId: string,
    quantityInput: QuantityInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<GroupPurchaseDetail>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/commitment`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quantityInput, signal
    },
      options);
    }




export const getSetCommitmentMutationKey = () => ['setCommitment'] as const;

export const getSetCommitmentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setCommitment>>, TError,SetCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setCommitment>>, TError,SetCommitmentMutationVariables, TContext> => {

const mutationKey = getSetCommitmentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setCommitment>>, SetCommitmentMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  setCommitment(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetCommitmentMutationResult = NonNullable<Awaited<ReturnType<typeof setCommitment>>>
    export type SetCommitmentMutationBody = QuantityInput
    export type SetCommitmentMutationError = ErrorType<ErrorBody>
    export type SetCommitmentMutationVariables = {purchaseId: string;data: QuantityInput}

    export const useSetCommitment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setCommitment>>, TError,SetCommitmentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setCommitment>>,
        TError,
        SetCommitmentMutationVariables,
        TContext
      > => {
      return useMutation(getSetCommitmentMutationOptions(options), queryClient);
    }

/**
 * Refund or reduce the short orders, and log a package for each buyer.
 */
export const recordPurchaseDelivery = (
    purchaseId: string,
    purchaseDeliveryInput: PurchaseDeliveryInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/delivery`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: purchaseDeliveryInput, signal
    },
      options);
    }




export const getRecordPurchaseDeliveryMutationKey = () => ['recordPurchaseDelivery'] as const;

export const getRecordPurchaseDeliveryMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordPurchaseDelivery>>, TError,RecordPurchaseDeliveryMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordPurchaseDelivery>>, TError,RecordPurchaseDeliveryMutationVariables, TContext> => {

const mutationKey = getRecordPurchaseDeliveryMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordPurchaseDelivery>>, RecordPurchaseDeliveryMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  recordPurchaseDelivery(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordPurchaseDeliveryMutationResult = NonNullable<Awaited<ReturnType<typeof recordPurchaseDelivery>>>
    export type RecordPurchaseDeliveryMutationBody = PurchaseDeliveryInput
    export type RecordPurchaseDeliveryMutationError = ErrorType<ErrorBody>
    export type RecordPurchaseDeliveryMutationVariables = {purchaseId: string;data: PurchaseDeliveryInput}

    /** Refund or reduce the short orders, and log a package for each buyer. */
export const useRecordPurchaseDelivery = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordPurchaseDelivery>>, TError,RecordPurchaseDeliveryMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordPurchaseDelivery>>,
        TError,
        RecordPurchaseDeliveryMutationVariables,
        TContext
      > => {
      return useMutation(getRecordPurchaseDeliveryMutationOptions(options), queryClient);
    }

export const extendGroupPurchase = (
    purchaseId: string,
    deadlineInput: DeadlineInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/extend`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deadlineInput, signal
    },
      options);
    }




export const getExtendGroupPurchaseMutationKey = () => ['extendGroupPurchase'] as const;

export const getExtendGroupPurchaseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendGroupPurchase>>, TError,ExtendGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof extendGroupPurchase>>, TError,ExtendGroupPurchaseMutationVariables, TContext> => {

const mutationKey = getExtendGroupPurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof extendGroupPurchase>>, ExtendGroupPurchaseMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  extendGroupPurchase(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ExtendGroupPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof extendGroupPurchase>>>
    export type ExtendGroupPurchaseMutationBody = DeadlineInput
    export type ExtendGroupPurchaseMutationError = ErrorType<ErrorBody>
    export type ExtendGroupPurchaseMutationVariables = {purchaseId: string;data: DeadlineInput}

    export const useExtendGroupPurchase = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendGroupPurchase>>, TError,ExtendGroupPurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof extendGroupPurchase>>,
        TError,
        ExtendGroupPurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getExtendGroupPurchaseMutationOptions(options), queryClient);
    }

export const downloadOrderCsv = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/order-sheet.csv`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadOrderCsvQueryKey = (purchaseId: string,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}/order-sheet.csv`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, ErrorType<ErrorBody>>;
    }


export const getDownloadOrderCsvQueryOptions = <TData = Awaited<ReturnType<typeof downloadOrderCsv>>, TError = ErrorType<ErrorBody>>(purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadOrderCsvQueryKey(purchaseId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadOrderCsv>>> = ({ signal }) => downloadOrderCsv(purchaseId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> }
}

export type DownloadOrderCsvQueryResult = NonNullable<Awaited<ReturnType<typeof downloadOrderCsv>>>
export type DownloadOrderCsvQueryError = ErrorType<ErrorBody>


export function useDownloadOrderCsv<TData = Awaited<ReturnType<typeof downloadOrderCsv>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadOrderCsv>>,
          TError,
          Awaited<ReturnType<typeof downloadOrderCsv>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> }
export function useDownloadOrderCsv<TData = Awaited<ReturnType<typeof downloadOrderCsv>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadOrderCsv>>,
          TError,
          Awaited<ReturnType<typeof downloadOrderCsv>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> }
export function useDownloadOrderCsv<TData = Awaited<ReturnType<typeof downloadOrderCsv>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> }
export function useDownloadOrderCsv<TData = Awaited<ReturnType<typeof downloadOrderCsv>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> } {

  const queryOptions = getDownloadOrderCsvQueryOptions(purchaseId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderCsv>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const downloadOrderPdf = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/order-sheet.pdf`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadOrderPdfQueryKey = (purchaseId: string,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}/order-sheet.pdf`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, ErrorType<ErrorBody>>;
    }


export const getDownloadOrderPdfQueryOptions = <TData = Awaited<ReturnType<typeof downloadOrderPdf>>, TError = ErrorType<ErrorBody>>(purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadOrderPdfQueryKey(purchaseId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadOrderPdf>>> = ({ signal }) => downloadOrderPdf(purchaseId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> }
}

export type DownloadOrderPdfQueryResult = NonNullable<Awaited<ReturnType<typeof downloadOrderPdf>>>
export type DownloadOrderPdfQueryError = ErrorType<ErrorBody>


export function useDownloadOrderPdf<TData = Awaited<ReturnType<typeof downloadOrderPdf>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadOrderPdf>>,
          TError,
          Awaited<ReturnType<typeof downloadOrderPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> }
export function useDownloadOrderPdf<TData = Awaited<ReturnType<typeof downloadOrderPdf>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadOrderPdf>>,
          TError,
          Awaited<ReturnType<typeof downloadOrderPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> }
export function useDownloadOrderPdf<TData = Awaited<ReturnType<typeof downloadOrderPdf>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> }
export function useDownloadOrderPdf<TData = Awaited<ReturnType<typeof downloadOrderPdf>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadOrderPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> } {

  const queryOptions = getDownloadOrderPdfQueryOptions(purchaseId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadOrderPdf>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listPurchaseOrders = (
    purchaseId: string,
    params?: ListPurchaseOrdersParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PurchaseOrderPage>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/orders`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPurchaseOrdersInfiniteQueryKey = (purchaseId: string,
    params?: ListPurchaseOrdersParams,) => {
    const queryKey = [
    'infinite', `/group-purchases/${purchaseId}/orders`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPurchaseOrdersQueryKey = (purchaseId: string,
    params?: ListPurchaseOrdersParams,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}/orders`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, ErrorType<ErrorBody>>;
    }


export const getListPurchaseOrdersInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseOrdersInfiniteQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseOrders>>, QueryKey, ListPurchaseOrdersParams['cursor']> = ({ signal, pageParam }) => listPurchaseOrders(purchaseId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> }
}

export type ListPurchaseOrdersInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseOrders>>>
export type ListPurchaseOrdersInfiniteQueryError = ErrorType<ErrorBody>


export function useListPurchaseOrdersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseOrdersParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseOrders>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseOrders>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> }
export function useListPurchaseOrdersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseOrders>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseOrders>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> }
export function useListPurchaseOrdersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> }
export function useListPurchaseOrdersInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData, QueryKey, ListPurchaseOrdersParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> } {

  const queryOptions = getListPurchaseOrdersInfiniteQueryOptions(purchaseId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseOrders>>, ListPurchaseOrdersParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPurchaseOrdersQueryOptions = <TData = Awaited<ReturnType<typeof listPurchaseOrders>>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseOrdersQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseOrders>>> = ({ signal }) => listPurchaseOrders(purchaseId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> }
}

export type ListPurchaseOrdersQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseOrders>>>
export type ListPurchaseOrdersQueryError = ErrorType<ErrorBody>


export function useListPurchaseOrders<TData = Awaited<ReturnType<typeof listPurchaseOrders>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseOrdersParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseOrders>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseOrders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> }
export function useListPurchaseOrders<TData = Awaited<ReturnType<typeof listPurchaseOrders>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseOrders>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseOrders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> }
export function useListPurchaseOrders<TData = Awaited<ReturnType<typeof listPurchaseOrders>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> }
export function useListPurchaseOrders<TData = Awaited<ReturnType<typeof listPurchaseOrders>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseOrdersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseOrders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> } {

  const queryOptions = getListPurchaseOrdersQueryOptions(purchaseId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseOrders>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const dropPurchaseOrder = (
    purchaseId: string,
    orderId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/orders/${encodeURIComponent(String(orderId))}/drop`, method: 'POST', signal
    },
      options);
    }




export const getDropPurchaseOrderMutationKey = () => ['dropPurchaseOrder'] as const;

export const getDropPurchaseOrderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof dropPurchaseOrder>>, TError,DropPurchaseOrderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof dropPurchaseOrder>>, TError,DropPurchaseOrderMutationVariables, TContext> => {

const mutationKey = getDropPurchaseOrderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof dropPurchaseOrder>>, DropPurchaseOrderMutationVariables> = (props) => {
          const {purchaseId,orderId} = props ?? {};

          return  dropPurchaseOrder(purchaseId,orderId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DropPurchaseOrderMutationResult = NonNullable<Awaited<ReturnType<typeof dropPurchaseOrder>>>

    export type DropPurchaseOrderMutationError = ErrorType<ErrorBody>
    export type DropPurchaseOrderMutationVariables = {purchaseId: string;orderId: string}

    export const useDropPurchaseOrder = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof dropPurchaseOrder>>, TError,DropPurchaseOrderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof dropPurchaseOrder>>,
        TError,
        DropPurchaseOrderMutationVariables,
        TContext
      > => {
      return useMutation(getDropPurchaseOrderMutationOptions(options), queryClient);
    }

export const listPurchaseParticipants = (
    purchaseId: string,
    params?: ListPurchaseParticipantsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PurchaseParticipantPage>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/participants`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPurchaseParticipantsInfiniteQueryKey = (purchaseId: string,
    params?: ListPurchaseParticipantsParams,) => {
    const queryKey = [
    'infinite', `/group-purchases/${purchaseId}/participants`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPurchaseParticipantsQueryKey = (purchaseId: string,
    params?: ListPurchaseParticipantsParams,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}/participants`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, ErrorType<ErrorBody>>;
    }


export const getListPurchaseParticipantsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseParticipantsInfiniteQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseParticipants>>, QueryKey, ListPurchaseParticipantsParams['cursor']> = ({ signal, pageParam }) => listPurchaseParticipants(purchaseId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> }
}

export type ListPurchaseParticipantsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseParticipants>>>
export type ListPurchaseParticipantsInfiniteQueryError = ErrorType<ErrorBody>


export function useListPurchaseParticipantsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseParticipantsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseParticipants>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseParticipants>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> }
export function useListPurchaseParticipantsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseParticipants>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseParticipants>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> }
export function useListPurchaseParticipantsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> }
export function useListPurchaseParticipantsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData, QueryKey, ListPurchaseParticipantsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> } {

  const queryOptions = getListPurchaseParticipantsInfiniteQueryOptions(purchaseId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseParticipants>>, ListPurchaseParticipantsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPurchaseParticipantsQueryOptions = <TData = Awaited<ReturnType<typeof listPurchaseParticipants>>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseParticipantsQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseParticipants>>> = ({ signal }) => listPurchaseParticipants(purchaseId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> }
}

export type ListPurchaseParticipantsQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseParticipants>>>
export type ListPurchaseParticipantsQueryError = ErrorType<ErrorBody>


export function useListPurchaseParticipants<TData = Awaited<ReturnType<typeof listPurchaseParticipants>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseParticipantsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseParticipants>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseParticipants>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> }
export function useListPurchaseParticipants<TData = Awaited<ReturnType<typeof listPurchaseParticipants>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseParticipants>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseParticipants>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> }
export function useListPurchaseParticipants<TData = Awaited<ReturnType<typeof listPurchaseParticipants>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> }
export function useListPurchaseParticipants<TData = Awaited<ReturnType<typeof listPurchaseParticipants>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseParticipantsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseParticipants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> } {

  const queryOptions = getListPurchaseParticipantsQueryOptions(purchaseId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseParticipants>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listPurchaseQuestions = (
    purchaseId: string,
    params?: ListPurchaseQuestionsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PurchaseQuestionLinePage>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/questions`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPurchaseQuestionsInfiniteQueryKey = (purchaseId: string,
    params?: ListPurchaseQuestionsParams,) => {
    const queryKey = [
    'infinite', `/group-purchases/${purchaseId}/questions`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPurchaseQuestionsQueryKey = (purchaseId: string,
    params?: ListPurchaseQuestionsParams,) => {
    const queryKey = [
    `/group-purchases/${purchaseId}/questions`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, ErrorType<ErrorBody>>;
    }


export const getListPurchaseQuestionsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseQuestionsInfiniteQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseQuestions>>, QueryKey, ListPurchaseQuestionsParams['cursor']> = ({ signal, pageParam }) => listPurchaseQuestions(purchaseId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> }
}

export type ListPurchaseQuestionsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseQuestions>>>
export type ListPurchaseQuestionsInfiniteQueryError = ErrorType<ErrorBody>


export function useListPurchaseQuestionsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseQuestionsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseQuestions>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseQuestions>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> }
export function useListPurchaseQuestionsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseQuestions>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseQuestions>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> }
export function useListPurchaseQuestionsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> }
export function useListPurchaseQuestionsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData, QueryKey, ListPurchaseQuestionsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> } {

  const queryOptions = getListPurchaseQuestionsInfiniteQueryOptions(purchaseId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPurchaseQuestions>>, ListPurchaseQuestionsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPurchaseQuestionsQueryOptions = <TData = Awaited<ReturnType<typeof listPurchaseQuestions>>, TError = ErrorType<ErrorBody>>(purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPurchaseQuestionsQueryKey(purchaseId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPurchaseQuestions>>> = ({ signal }) => listPurchaseQuestions(purchaseId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: purchaseId !== null && purchaseId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> }
}

export type ListPurchaseQuestionsQueryResult = NonNullable<Awaited<ReturnType<typeof listPurchaseQuestions>>>
export type ListPurchaseQuestionsQueryError = ErrorType<ErrorBody>


export function useListPurchaseQuestions<TData = Awaited<ReturnType<typeof listPurchaseQuestions>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params: undefined |  ListPurchaseQuestionsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseQuestions>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseQuestions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> }
export function useListPurchaseQuestions<TData = Awaited<ReturnType<typeof listPurchaseQuestions>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPurchaseQuestions>>,
          TError,
          Awaited<ReturnType<typeof listPurchaseQuestions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> }
export function useListPurchaseQuestions<TData = Awaited<ReturnType<typeof listPurchaseQuestions>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> }
export function useListPurchaseQuestions<TData = Awaited<ReturnType<typeof listPurchaseQuestions>>, TError = ErrorType<ErrorBody>>(
 purchaseId: string,
    params?: ListPurchaseQuestionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPurchaseQuestions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> } {

  const queryOptions = getListPurchaseQuestionsQueryOptions(purchaseId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPurchaseQuestions>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const askPurchaseQuestion = (
    purchaseId: string,
    purchaseTextInput: PurchaseTextInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PurchaseQuestionLine>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/questions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: purchaseTextInput, signal
    },
      options);
    }




export const getAskPurchaseQuestionMutationKey = () => ['askPurchaseQuestion'] as const;

export const getAskPurchaseQuestionMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof askPurchaseQuestion>>, TError,AskPurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof askPurchaseQuestion>>, TError,AskPurchaseQuestionMutationVariables, TContext> => {

const mutationKey = getAskPurchaseQuestionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof askPurchaseQuestion>>, AskPurchaseQuestionMutationVariables> = (props) => {
          const {purchaseId,data} = props ?? {};

          return  askPurchaseQuestion(purchaseId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AskPurchaseQuestionMutationResult = NonNullable<Awaited<ReturnType<typeof askPurchaseQuestion>>>
    export type AskPurchaseQuestionMutationBody = PurchaseTextInput
    export type AskPurchaseQuestionMutationError = ErrorType<ErrorBody>
    export type AskPurchaseQuestionMutationVariables = {purchaseId: string;data: PurchaseTextInput}

    export const useAskPurchaseQuestion = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof askPurchaseQuestion>>, TError,AskPurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof askPurchaseQuestion>>,
        TError,
        AskPurchaseQuestionMutationVariables,
        TContext
      > => {
      return useMutation(getAskPurchaseQuestionMutationOptions(options), queryClient);
    }

export const remindUnpaidBuyers = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/group-purchases/${encodeURIComponent(String(purchaseId))}/reminders`, method: 'POST', signal
    },
      options);
    }




export const getRemindUnpaidBuyersMutationKey = () => ['remindUnpaidBuyers'] as const;

export const getRemindUnpaidBuyersMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof remindUnpaidBuyers>>, TError,RemindUnpaidBuyersMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof remindUnpaidBuyers>>, TError,RemindUnpaidBuyersMutationVariables, TContext> => {

const mutationKey = getRemindUnpaidBuyersMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof remindUnpaidBuyers>>, RemindUnpaidBuyersMutationVariables> = (props) => {
          const {purchaseId} = props ?? {};

          return  remindUnpaidBuyers(purchaseId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RemindUnpaidBuyersMutationResult = NonNullable<Awaited<ReturnType<typeof remindUnpaidBuyers>>>

    export type RemindUnpaidBuyersMutationError = ErrorType<ErrorBody>
    export type RemindUnpaidBuyersMutationVariables = {purchaseId: string}

    export const useRemindUnpaidBuyers = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof remindUnpaidBuyers>>, TError,RemindUnpaidBuyersMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof remindUnpaidBuyers>>,
        TError,
        RemindUnpaidBuyersMutationVariables,
        TContext
      > => {
      return useMutation(getRemindUnpaidBuyersMutationOptions(options), queryClient);
    }

/**
 * Liveness: the process answers.
 */
export const checkHealth = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/health`, method: 'GET', signal
    },
      options);
    }




export const getCheckHealthQueryKey = () => {
    const queryKey = [
    `/health`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof checkHealth>>, ErrorType<ErrorBody>>;
    }


export const getCheckHealthQueryOptions = <TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getCheckHealthQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof checkHealth>>> = ({ signal }) => checkHealth(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> }
}

export type CheckHealthQueryResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>
export type CheckHealthQueryError = ErrorType<ErrorBody>


/** Liveness: the process answers. */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkHealth>>,
          TError,
          Awaited<ReturnType<typeof checkHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> }
/** Liveness: the process answers. */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkHealth>>,
          TError,
          Awaited<ReturnType<typeof checkHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> }
/** Liveness: the process answers. */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> }
/** Liveness: the process answers. */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> } {

  const queryOptions = getCheckHealthQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkHealth>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getInitiative = (
    initiativeId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<InitiativeResult>(
      {url: `/initiatives/${encodeURIComponent(String(initiativeId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetInitiativeQueryKey = (initiativeId: string,) => {
    const queryKey = [
    `/initiatives/${initiativeId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getInitiative>>, ErrorType<ErrorBody>>;
    }


export const getGetInitiativeQueryOptions = <TData = Awaited<ReturnType<typeof getInitiative>>, TError = ErrorType<ErrorBody>>(initiativeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetInitiativeQueryKey(initiativeId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getInitiative>>> = ({ signal }) => getInitiative(initiativeId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: initiativeId !== null && initiativeId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> }
}

export type GetInitiativeQueryResult = NonNullable<Awaited<ReturnType<typeof getInitiative>>>
export type GetInitiativeQueryError = ErrorType<ErrorBody>


export function useGetInitiative<TData = Awaited<ReturnType<typeof getInitiative>>, TError = ErrorType<ErrorBody>>(
 initiativeId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getInitiative>>,
          TError,
          Awaited<ReturnType<typeof getInitiative>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> }
export function useGetInitiative<TData = Awaited<ReturnType<typeof getInitiative>>, TError = ErrorType<ErrorBody>>(
 initiativeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getInitiative>>,
          TError,
          Awaited<ReturnType<typeof getInitiative>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> }
export function useGetInitiative<TData = Awaited<ReturnType<typeof getInitiative>>, TError = ErrorType<ErrorBody>>(
 initiativeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> }
export function useGetInitiative<TData = Awaited<ReturnType<typeof getInitiative>>, TError = ErrorType<ErrorBody>>(
 initiativeId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInitiative>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> } {

  const queryOptions = getGetInitiativeQueryOptions(initiativeId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInitiative>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const endInitiative = (
    initiativeId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/initiatives/${encodeURIComponent(String(initiativeId))}/end`, method: 'POST', signal
    },
      options);
    }




export const getEndInitiativeMutationKey = () => ['endInitiative'] as const;

export const getEndInitiativeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endInitiative>>, TError,EndInitiativeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof endInitiative>>, TError,EndInitiativeMutationVariables, TContext> => {

const mutationKey = getEndInitiativeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof endInitiative>>, EndInitiativeMutationVariables> = (props) => {
          const {initiativeId} = props ?? {};

          return  endInitiative(initiativeId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type EndInitiativeMutationResult = NonNullable<Awaited<ReturnType<typeof endInitiative>>>

    export type EndInitiativeMutationError = ErrorType<ErrorBody>
    export type EndInitiativeMutationVariables = {initiativeId: string}

    export const useEndInitiative = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endInitiative>>, TError,EndInitiativeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof endInitiative>>,
        TError,
        EndInitiativeMutationVariables,
        TContext
      > => {
      return useMutation(getEndInitiativeMutationOptions(options), queryClient);
    }

export const getInvite = (
    code: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Invite>(
      {url: `/invites/${encodeURIComponent(String(code))}`, method: 'GET', signal
    },
      options);
    }




export const getGetInviteQueryKey = (code: string,) => {
    const queryKey = [
    `/invites/${code}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getInvite>>, ErrorType<ErrorBody>>;
    }


export const getGetInviteQueryOptions = <TData = Awaited<ReturnType<typeof getInvite>>, TError = ErrorType<ErrorBody>>(code: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetInviteQueryKey(code);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getInvite>>> = ({ signal }) => getInvite(code, requestOptions, signal);





   return  { queryKey, queryFn, enabled: code !== null && code !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> }
}

export type GetInviteQueryResult = NonNullable<Awaited<ReturnType<typeof getInvite>>>
export type GetInviteQueryError = ErrorType<ErrorBody>


export function useGetInvite<TData = Awaited<ReturnType<typeof getInvite>>, TError = ErrorType<ErrorBody>>(
 code: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getInvite>>,
          TError,
          Awaited<ReturnType<typeof getInvite>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> }
export function useGetInvite<TData = Awaited<ReturnType<typeof getInvite>>, TError = ErrorType<ErrorBody>>(
 code: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getInvite>>,
          TError,
          Awaited<ReturnType<typeof getInvite>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> }
export function useGetInvite<TData = Awaited<ReturnType<typeof getInvite>>, TError = ErrorType<ErrorBody>>(
 code: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> }
export function useGetInvite<TData = Awaited<ReturnType<typeof getInvite>>, TError = ErrorType<ErrorBody>>(
 code: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getInvite>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> } {

  const queryOptions = getGetInviteQueryOptions(code,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getInvite>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const deleteAccount = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/me`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteAccountMutationKey = () => ['deleteAccount'] as const;

export const getDeleteAccountMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext> => {

const mutationKey = getDeleteAccountMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAccount>>, void> = () => {


          return  deleteAccount(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteAccountMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>

    export type DeleteAccountMutationError = ErrorType<ErrorBody>


    export const useDeleteAccount = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAccount>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getDeleteAccountMutationOptions(options), queryClient);
    }

export const getProfile = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Profile>(
      {url: `/me`, method: 'GET', signal
    },
      options);
    }




export const getGetProfileQueryKey = () => {
    const queryKey = [
    `/me`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getProfile>>, ErrorType<ErrorBody>>;
    }


export const getGetProfileQueryOptions = <TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetProfileQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getProfile>>> = ({ signal }) => getProfile(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> }
}

export type GetProfileQueryResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
export type GetProfileQueryError = ErrorType<ErrorBody>


export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProfile>>,
          TError,
          Awaited<ReturnType<typeof getProfile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> }
export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProfile>>,
          TError,
          Awaited<ReturnType<typeof getProfile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> }
export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> }
export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> } {

  const queryOptions = getGetProfileQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProfile>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateProfile = (
    profileUpdate: ProfileUpdate,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Profile>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: profileUpdate, signal
    },
      options);
    }




export const getUpdateProfileMutationKey = () => ['updateProfile'] as const;

export const getUpdateProfileMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,UpdateProfileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,UpdateProfileMutationVariables, TContext> => {

const mutationKey = getUpdateProfileMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateProfile>>, UpdateProfileMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  updateProfile(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateProfileMutationResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
    export type UpdateProfileMutationBody = ProfileUpdate
    export type UpdateProfileMutationError = ErrorType<ErrorBody>
    export type UpdateProfileMutationVariables = {data: ProfileUpdate}

    export const useUpdateProfile = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,UpdateProfileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateProfile>>,
        TError,
        UpdateProfileMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateProfileMutationOptions(options), queryClient);
    }

export const registerDevice = (
    deviceInput: DeviceInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/me/device`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: deviceInput, signal
    },
      options);
    }




export const getRegisterDeviceMutationKey = () => ['registerDevice'] as const;

export const getRegisterDeviceMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof registerDevice>>, TError,RegisterDeviceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof registerDevice>>, TError,RegisterDeviceMutationVariables, TContext> => {

const mutationKey = getRegisterDeviceMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof registerDevice>>, RegisterDeviceMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  registerDevice(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RegisterDeviceMutationResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>
    export type RegisterDeviceMutationBody = DeviceInput
    export type RegisterDeviceMutationError = ErrorType<ErrorBody>
    export type RegisterDeviceMutationVariables = {data: DeviceInput}

    export const useRegisterDevice = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof registerDevice>>, TError,RegisterDeviceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof registerDevice>>,
        TError,
        RegisterDeviceMutationVariables,
        TContext
      > => {
      return useMutation(getRegisterDeviceMutationOptions(options), queryClient);
    }

export const exportOwnData = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/me/export.zip`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getExportOwnDataQueryKey = () => {
    const queryKey = [
    `/me/export.zip`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof exportOwnData>>, ErrorType<ErrorBody>>;
    }


export const getExportOwnDataQueryOptions = <TData = Awaited<ReturnType<typeof exportOwnData>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportOwnDataQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportOwnData>>> = ({ signal }) => exportOwnData(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> }
}

export type ExportOwnDataQueryResult = NonNullable<Awaited<ReturnType<typeof exportOwnData>>>
export type ExportOwnDataQueryError = ErrorType<ErrorBody>


export function useExportOwnData<TData = Awaited<ReturnType<typeof exportOwnData>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportOwnData>>,
          TError,
          Awaited<ReturnType<typeof exportOwnData>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> }
export function useExportOwnData<TData = Awaited<ReturnType<typeof exportOwnData>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportOwnData>>,
          TError,
          Awaited<ReturnType<typeof exportOwnData>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> }
export function useExportOwnData<TData = Awaited<ReturnType<typeof exportOwnData>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> }
export function useExportOwnData<TData = Awaited<ReturnType<typeof exportOwnData>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportOwnData>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> } {

  const queryOptions = getExportOwnDataQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof exportOwnData>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getNotificationSettings = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<NotificationSettings>(
      {url: `/me/notification-settings`, method: 'GET', signal
    },
      options);
    }




export const getGetNotificationSettingsQueryKey = () => {
    const queryKey = [
    `/me/notification-settings`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getNotificationSettings>>, ErrorType<ErrorBody>>;
    }


export const getGetNotificationSettingsQueryOptions = <TData = Awaited<ReturnType<typeof getNotificationSettings>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetNotificationSettingsQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getNotificationSettings>>> = ({ signal }) => getNotificationSettings(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> }
}

export type GetNotificationSettingsQueryResult = NonNullable<Awaited<ReturnType<typeof getNotificationSettings>>>
export type GetNotificationSettingsQueryError = ErrorType<ErrorBody>


export function useGetNotificationSettings<TData = Awaited<ReturnType<typeof getNotificationSettings>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNotificationSettings>>,
          TError,
          Awaited<ReturnType<typeof getNotificationSettings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> }
export function useGetNotificationSettings<TData = Awaited<ReturnType<typeof getNotificationSettings>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNotificationSettings>>,
          TError,
          Awaited<ReturnType<typeof getNotificationSettings>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> }
export function useGetNotificationSettings<TData = Awaited<ReturnType<typeof getNotificationSettings>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> }
export function useGetNotificationSettings<TData = Awaited<ReturnType<typeof getNotificationSettings>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNotificationSettings>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> } {

  const queryOptions = getGetNotificationSettingsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNotificationSettings>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const setNotificationSettings = (
    notificationSettings: NotificationSettings,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/me/notification-settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: notificationSettings, signal
    },
      options);
    }




export const getSetNotificationSettingsMutationKey = () => ['setNotificationSettings'] as const;

export const getSetNotificationSettingsMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setNotificationSettings>>, TError,SetNotificationSettingsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setNotificationSettings>>, TError,SetNotificationSettingsMutationVariables, TContext> => {

const mutationKey = getSetNotificationSettingsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setNotificationSettings>>, SetNotificationSettingsMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  setNotificationSettings(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetNotificationSettingsMutationResult = NonNullable<Awaited<ReturnType<typeof setNotificationSettings>>>
    export type SetNotificationSettingsMutationBody = NotificationSettings
    export type SetNotificationSettingsMutationError = ErrorType<ErrorBody>
    export type SetNotificationSettingsMutationVariables = {data: NotificationSettings}

    export const useSetNotificationSettings = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setNotificationSettings>>, TError,SetNotificationSettingsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setNotificationSettings>>,
        TError,
        SetNotificationSettingsMutationVariables,
        TContext
      > => {
      return useMutation(getSetNotificationSettingsMutationOptions(options), queryClient);
    }

export const requestMembership = (
    joinRequest: JoinRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: joinRequest, signal
    },
      options);
    }




export const getRequestMembershipMutationKey = () => ['requestMembership'] as const;

export const getRequestMembershipMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestMembership>>, TError,RequestMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestMembership>>, TError,RequestMembershipMutationVariables, TContext> => {

const mutationKey = getRequestMembershipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestMembership>>, RequestMembershipMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  requestMembership(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestMembershipMutationResult = NonNullable<Awaited<ReturnType<typeof requestMembership>>>
    export type RequestMembershipMutationBody = JoinRequest
    export type RequestMembershipMutationError = ErrorType<ErrorBody>
    export type RequestMembershipMutationVariables = {data: JoinRequest}

    export const useRequestMembership = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestMembership>>, TError,RequestMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestMembership>>,
        TError,
        RequestMembershipMutationVariables,
        TContext
      > => {
      return useMutation(getRequestMembershipMutationOptions(options), queryClient);
    }

export const approveMembership = (
    membershipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/approve`, method: 'POST', signal
    },
      options);
    }




export const getApproveMembershipMutationKey = () => ['approveMembership'] as const;

export const getApproveMembershipMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveMembership>>, TError,ApproveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof approveMembership>>, TError,ApproveMembershipMutationVariables, TContext> => {

const mutationKey = getApproveMembershipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof approveMembership>>, ApproveMembershipMutationVariables> = (props) => {
          const {membershipId} = props ?? {};

          return  approveMembership(membershipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ApproveMembershipMutationResult = NonNullable<Awaited<ReturnType<typeof approveMembership>>>

    export type ApproveMembershipMutationError = ErrorType<ErrorBody>
    export type ApproveMembershipMutationVariables = {membershipId: string}

    export const useApproveMembership = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveMembership>>, TError,ApproveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof approveMembership>>,
        TError,
        ApproveMembershipMutationVariables,
        TContext
      > => {
      return useMutation(getApproveMembershipMutationOptions(options), queryClient);
    }

export const handOverManagement = (
    membershipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/handover`, method: 'POST', signal
    },
      options);
    }




export const getHandOverManagementMutationKey = () => ['handOverManagement'] as const;

export const getHandOverManagementMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof handOverManagement>>, TError,HandOverManagementMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof handOverManagement>>, TError,HandOverManagementMutationVariables, TContext> => {

const mutationKey = getHandOverManagementMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof handOverManagement>>, HandOverManagementMutationVariables> = (props) => {
          const {membershipId} = props ?? {};

          return  handOverManagement(membershipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type HandOverManagementMutationResult = NonNullable<Awaited<ReturnType<typeof handOverManagement>>>

    export type HandOverManagementMutationError = ErrorType<ErrorBody>
    export type HandOverManagementMutationVariables = {membershipId: string}

    export const useHandOverManagement = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof handOverManagement>>, TError,HandOverManagementMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof handOverManagement>>,
        TError,
        HandOverManagementMutationVariables,
        TContext
      > => {
      return useMutation(getHandOverManagementMutationOptions(options), queryClient);
    }

export const leaveMembership = (
    membershipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/leave`, method: 'POST', signal
    },
      options);
    }




export const getLeaveMembershipMutationKey = () => ['leaveMembership'] as const;

export const getLeaveMembershipMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof leaveMembership>>, TError,LeaveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof leaveMembership>>, TError,LeaveMembershipMutationVariables, TContext> => {

const mutationKey = getLeaveMembershipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof leaveMembership>>, LeaveMembershipMutationVariables> = (props) => {
          const {membershipId} = props ?? {};

          return  leaveMembership(membershipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type LeaveMembershipMutationResult = NonNullable<Awaited<ReturnType<typeof leaveMembership>>>

    export type LeaveMembershipMutationError = ErrorType<ErrorBody>
    export type LeaveMembershipMutationVariables = {membershipId: string}

    export const useLeaveMembership = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof leaveMembership>>, TError,LeaveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof leaveMembership>>,
        TError,
        LeaveMembershipMutationVariables,
        TContext
      > => {
      return useMutation(getLeaveMembershipMutationOptions(options), queryClient);
    }

export const rejectMembership = (
    membershipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/reject`, method: 'POST', signal
    },
      options);
    }




export const getRejectMembershipMutationKey = () => ['rejectMembership'] as const;

export const getRejectMembershipMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof rejectMembership>>, TError,RejectMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof rejectMembership>>, TError,RejectMembershipMutationVariables, TContext> => {

const mutationKey = getRejectMembershipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof rejectMembership>>, RejectMembershipMutationVariables> = (props) => {
          const {membershipId} = props ?? {};

          return  rejectMembership(membershipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RejectMembershipMutationResult = NonNullable<Awaited<ReturnType<typeof rejectMembership>>>

    export type RejectMembershipMutationError = ErrorType<ErrorBody>
    export type RejectMembershipMutationVariables = {membershipId: string}

    export const useRejectMembership = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof rejectMembership>>, TError,RejectMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof rejectMembership>>,
        TError,
        RejectMembershipMutationVariables,
        TContext
      > => {
      return useMutation(getRejectMembershipMutationOptions(options), queryClient);
    }

export const removeMembership = (
    membershipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/remove`, method: 'POST', signal
    },
      options);
    }




export const getRemoveMembershipMutationKey = () => ['removeMembership'] as const;

export const getRemoveMembershipMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeMembership>>, TError,RemoveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeMembership>>, TError,RemoveMembershipMutationVariables, TContext> => {

const mutationKey = getRemoveMembershipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeMembership>>, RemoveMembershipMutationVariables> = (props) => {
          const {membershipId} = props ?? {};

          return  removeMembership(membershipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RemoveMembershipMutationResult = NonNullable<Awaited<ReturnType<typeof removeMembership>>>

    export type RemoveMembershipMutationError = ErrorType<ErrorBody>
    export type RemoveMembershipMutationVariables = {membershipId: string}

    export const useRemoveMembership = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeMembership>>, TError,RemoveMembershipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeMembership>>,
        TError,
        RemoveMembershipMutationVariables,
        TContext
      > => {
      return useMutation(getRemoveMembershipMutationOptions(options), queryClient);
    }

export const changeRole = (
    membershipId: string,
    roleChange: RoleChange,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<MembershipState>(
      {url: `/memberships/${encodeURIComponent(String(membershipId))}/role`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: roleChange, signal
    },
      options);
    }




export const getChangeRoleMutationKey = () => ['changeRole'] as const;

export const getChangeRoleMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeRole>>, TError,ChangeRoleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof changeRole>>, TError,ChangeRoleMutationVariables, TContext> => {

const mutationKey = getChangeRoleMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof changeRole>>, ChangeRoleMutationVariables> = (props) => {
          const {membershipId,data} = props ?? {};

          return  changeRole(membershipId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ChangeRoleMutationResult = NonNullable<Awaited<ReturnType<typeof changeRole>>>
    export type ChangeRoleMutationBody = RoleChange
    export type ChangeRoleMutationError = ErrorType<ErrorBody>
    export type ChangeRoleMutationVariables = {membershipId: string;data: RoleChange}

    export const useChangeRole = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeRole>>, TError,ChangeRoleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof changeRole>>,
        TError,
        ChangeRoleMutationVariables,
        TContext
      > => {
      return useMutation(getChangeRoleMutationOptions(options), queryClient);
    }

export const reopenMonth = (
    reportId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/monthly-reports/${encodeURIComponent(String(reportId))}/reopen`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getReopenMonthMutationKey = () => ['reopenMonth'] as const;

export const getReopenMonthMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reopenMonth>>, TError,ReopenMonthMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof reopenMonth>>, TError,ReopenMonthMutationVariables, TContext> => {

const mutationKey = getReopenMonthMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof reopenMonth>>, ReopenMonthMutationVariables> = (props) => {
          const {reportId,data} = props ?? {};

          return  reopenMonth(reportId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReopenMonthMutationResult = NonNullable<Awaited<ReturnType<typeof reopenMonth>>>
    export type ReopenMonthMutationBody = FinanceNote
    export type ReopenMonthMutationError = ErrorType<ErrorBody>
    export type ReopenMonthMutationVariables = {reportId: string;data: FinanceNote}

    export const useReopenMonth = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reopenMonth>>, TError,ReopenMonthMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof reopenMonth>>,
        TError,
        ReopenMonthMutationVariables,
        TContext
      > => {
      return useMutation(getReopenMonthMutationOptions(options), queryClient);
    }

/**
 * Publish one notice in several condos, each of which the caller manages.
 */
export const broadcastNotice = (
    noticeBroadcast: NoticeBroadcast,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<BroadcastResult>(
      {url: `/notice-broadcasts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: noticeBroadcast, signal
    },
      options);
    }




export const getBroadcastNoticeMutationKey = () => ['broadcastNotice'] as const;

export const getBroadcastNoticeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof broadcastNotice>>, TError,BroadcastNoticeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof broadcastNotice>>, TError,BroadcastNoticeMutationVariables, TContext> => {

const mutationKey = getBroadcastNoticeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof broadcastNotice>>, BroadcastNoticeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  broadcastNotice(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type BroadcastNoticeMutationResult = NonNullable<Awaited<ReturnType<typeof broadcastNotice>>>
    export type BroadcastNoticeMutationBody = NoticeBroadcast
    export type BroadcastNoticeMutationError = ErrorType<ErrorBody>
    export type BroadcastNoticeMutationVariables = {data: NoticeBroadcast}

    /** Publish one notice in several condos, each of which the caller manages. */
export const useBroadcastNotice = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof broadcastNotice>>, TError,BroadcastNoticeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof broadcastNotice>>,
        TError,
        BroadcastNoticeMutationVariables,
        TContext
      > => {
      return useMutation(getBroadcastNoticeMutationOptions(options), queryClient);
    }

export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<InboxItemPage>(
      {url: `/notifications`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListNotificationsInfiniteQueryKey = (params?: ListNotificationsParams,) => {
    const queryKey = [
    'infinite', `/notifications`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListNotificationsQueryKey = (params?: ListNotificationsParams,) => {
    const queryKey = [
    `/notifications`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listNotifications>>, ErrorType<ErrorBody>>;
    }


export const getListNotificationsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError = ErrorType<ErrorBody>>(params?: ListNotificationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListNotificationsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listNotifications>>, QueryKey, ListNotificationsParams['cursor']> = ({ signal, pageParam }) => listNotifications({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> }
}

export type ListNotificationsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type ListNotificationsInfiniteQueryError = ErrorType<ErrorBody>


export function useListNotificationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 params: undefined |  ListNotificationsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> }
export function useListNotificationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> }
export function useListNotificationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> }
export function useListNotificationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData, QueryKey, ListNotificationsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> } {

  const queryOptions = getListNotificationsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listNotifications>>, ListNotificationsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListNotificationsQueryOptions = <TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<ErrorBody>>(params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListNotificationsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listNotifications>>> = ({ signal }) => listNotifications(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> }
}

export type ListNotificationsQueryResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type ListNotificationsQueryError = ErrorType<ErrorBody>


export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<ErrorBody>>(
 params: undefined |  ListNotificationsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> }
export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> }
export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> }
export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<ErrorBody>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> } {

  const queryOptions = getListNotificationsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listNotifications>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const markNotificationRead = (
    notificationId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/notifications/${encodeURIComponent(String(notificationId))}/read`, method: 'POST', signal
    },
      options);
    }




export const getMarkNotificationReadMutationKey = () => ['markNotificationRead'] as const;

export const getMarkNotificationReadMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNotificationRead>>, TError,MarkNotificationReadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof markNotificationRead>>, TError,MarkNotificationReadMutationVariables, TContext> => {

const mutationKey = getMarkNotificationReadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markNotificationRead>>, MarkNotificationReadMutationVariables> = (props) => {
          const {notificationId} = props ?? {};

          return  markNotificationRead(notificationId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MarkNotificationReadMutationResult = NonNullable<Awaited<ReturnType<typeof markNotificationRead>>>

    export type MarkNotificationReadMutationError = ErrorType<ErrorBody>
    export type MarkNotificationReadMutationVariables = {notificationId: string}

    export const useMarkNotificationRead = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNotificationRead>>, TError,MarkNotificationReadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markNotificationRead>>,
        TError,
        MarkNotificationReadMutationVariables,
        TContext
      > => {
      return useMutation(getMarkNotificationReadMutationOptions(options), queryClient);
    }

export const markAllNotificationsRead = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST', signal
    },
      options);
    }




export const getMarkAllNotificationsReadMutationKey = () => ['markAllNotificationsRead'] as const;

export const getMarkAllNotificationsReadMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAllNotificationsRead>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof markAllNotificationsRead>>, TError,void, TContext> => {

const mutationKey = getMarkAllNotificationsReadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markAllNotificationsRead>>, void> = () => {


          return  markAllNotificationsRead(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MarkAllNotificationsReadMutationResult = NonNullable<Awaited<ReturnType<typeof markAllNotificationsRead>>>

    export type MarkAllNotificationsReadMutationError = ErrorType<ErrorBody>


    export const useMarkAllNotificationsRead = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAllNotificationsRead>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markAllNotificationsRead>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getMarkAllNotificationsReadMutationOptions(options), queryClient);
    }

export const countUnreadNotifications = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnreadNotifications>(
      {url: `/notifications/unread`, method: 'GET', signal
    },
      options);
    }




export const getCountUnreadNotificationsQueryKey = () => {
    const queryKey = [
    `/notifications/unread`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, ErrorType<ErrorBody>>;
    }


export const getCountUnreadNotificationsQueryOptions = <TData = Awaited<ReturnType<typeof countUnreadNotifications>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getCountUnreadNotificationsQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof countUnreadNotifications>>> = ({ signal }) => countUnreadNotifications(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> }
}

export type CountUnreadNotificationsQueryResult = NonNullable<Awaited<ReturnType<typeof countUnreadNotifications>>>
export type CountUnreadNotificationsQueryError = ErrorType<ErrorBody>


export function useCountUnreadNotifications<TData = Awaited<ReturnType<typeof countUnreadNotifications>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof countUnreadNotifications>>,
          TError,
          Awaited<ReturnType<typeof countUnreadNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> }
export function useCountUnreadNotifications<TData = Awaited<ReturnType<typeof countUnreadNotifications>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof countUnreadNotifications>>,
          TError,
          Awaited<ReturnType<typeof countUnreadNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> }
export function useCountUnreadNotifications<TData = Awaited<ReturnType<typeof countUnreadNotifications>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> }
export function useCountUnreadNotifications<TData = Awaited<ReturnType<typeof countUnreadNotifications>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof countUnreadNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> } {

  const queryOptions = getCountUnreadNotificationsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof countUnreadNotifications>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Redirect to an app route. Mail and chat apps make only https links tappable.
 */
export const openApp = (
    appPath: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ErrorBody>(
      {url: `/open/${encodeURIComponent(String(appPath))}`, method: 'GET', signal
    },
      options);
    }




export const getOpenAppQueryKey = (appPath: string,) => {
    const queryKey = [
    `/open/${appPath}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof openApp>>, ErrorType<Blob | ErrorBody>>;
    }


export const getOpenAppQueryOptions = <TData = Awaited<ReturnType<typeof openApp>>, TError = ErrorType<Blob | ErrorBody>>(appPath: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getOpenAppQueryKey(appPath);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof openApp>>> = ({ signal }) => openApp(appPath, requestOptions, signal);





   return  { queryKey, queryFn, enabled: appPath !== null && appPath !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> }
}

export type OpenAppQueryResult = NonNullable<Awaited<ReturnType<typeof openApp>>>
export type OpenAppQueryError = ErrorType<Blob | ErrorBody>


/** Redirect to an app route. Mail and chat apps make only https links tappable. */
export function useOpenApp<TData = Awaited<ReturnType<typeof openApp>>, TError = ErrorType<Blob | ErrorBody>>(
 appPath: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof openApp>>,
          TError,
          Awaited<ReturnType<typeof openApp>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> }
/** Redirect to an app route. Mail and chat apps make only https links tappable. */
export function useOpenApp<TData = Awaited<ReturnType<typeof openApp>>, TError = ErrorType<Blob | ErrorBody>>(
 appPath: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof openApp>>,
          TError,
          Awaited<ReturnType<typeof openApp>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> }
/** Redirect to an app route. Mail and chat apps make only https links tappable. */
export function useOpenApp<TData = Awaited<ReturnType<typeof openApp>>, TError = ErrorType<Blob | ErrorBody>>(
 appPath: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> }
/** Redirect to an app route. Mail and chat apps make only https links tappable. */
export function useOpenApp<TData = Awaited<ReturnType<typeof openApp>>, TError = ErrorType<Blob | ErrorBody>>(
 appPath: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof openApp>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> } {

  const queryOptions = getOpenAppQueryOptions(appPath,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof openApp>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Remove a waiting package that was logged by mistake.
 */
export const deletePackage = (
    packageId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/packages/${encodeURIComponent(String(packageId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeletePackageMutationKey = () => ['deletePackage'] as const;

export const getDeletePackageMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePackage>>, TError,DeletePackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePackage>>, TError,DeletePackageMutationVariables, TContext> => {

const mutationKey = getDeletePackageMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePackage>>, DeletePackageMutationVariables> = (props) => {
          const {packageId} = props ?? {};

          return  deletePackage(packageId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePackageMutationResult = NonNullable<Awaited<ReturnType<typeof deletePackage>>>

    export type DeletePackageMutationError = ErrorType<ErrorBody>
    export type DeletePackageMutationVariables = {packageId: string}

    /** Remove a waiting package that was logged by mistake. */
export const useDeletePackage = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePackage>>, TError,DeletePackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePackage>>,
        TError,
        DeletePackageMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePackageMutationOptions(options), queryClient);
    }

export const getPackage = (
    packageId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PackageDetail>(
      {url: `/packages/${encodeURIComponent(String(packageId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetPackageQueryKey = (packageId: string,) => {
    const queryKey = [
    `/packages/${packageId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getPackage>>, ErrorType<ErrorBody>>;
    }


export const getGetPackageQueryOptions = <TData = Awaited<ReturnType<typeof getPackage>>, TError = ErrorType<ErrorBody>>(packageId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPackageQueryKey(packageId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPackage>>> = ({ signal }) => getPackage(packageId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: packageId !== null && packageId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> }
}

export type GetPackageQueryResult = NonNullable<Awaited<ReturnType<typeof getPackage>>>
export type GetPackageQueryError = ErrorType<ErrorBody>


export function useGetPackage<TData = Awaited<ReturnType<typeof getPackage>>, TError = ErrorType<ErrorBody>>(
 packageId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPackage>>,
          TError,
          Awaited<ReturnType<typeof getPackage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> }
export function useGetPackage<TData = Awaited<ReturnType<typeof getPackage>>, TError = ErrorType<ErrorBody>>(
 packageId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPackage>>,
          TError,
          Awaited<ReturnType<typeof getPackage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> }
export function useGetPackage<TData = Awaited<ReturnType<typeof getPackage>>, TError = ErrorType<ErrorBody>>(
 packageId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> }
export function useGetPackage<TData = Awaited<ReturnType<typeof getPackage>>, TError = ErrorType<ErrorBody>>(
 packageId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPackage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> } {

  const queryOptions = getGetPackageQueryOptions(packageId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPackage>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Mark a package collected, as its recipient or the front desk. A repeat changes nothing.
 */
export const collectPackage = (
    packageId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/packages/${encodeURIComponent(String(packageId))}/collect`, method: 'POST', signal
    },
      options);
    }




export const getCollectPackageMutationKey = () => ['collectPackage'] as const;

export const getCollectPackageMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof collectPackage>>, TError,CollectPackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof collectPackage>>, TError,CollectPackageMutationVariables, TContext> => {

const mutationKey = getCollectPackageMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof collectPackage>>, CollectPackageMutationVariables> = (props) => {
          const {packageId} = props ?? {};

          return  collectPackage(packageId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CollectPackageMutationResult = NonNullable<Awaited<ReturnType<typeof collectPackage>>>

    export type CollectPackageMutationError = ErrorType<ErrorBody>
    export type CollectPackageMutationVariables = {packageId: string}

    /** Mark a package collected, as its recipient or the front desk. A repeat changes nothing. */
export const useCollectPackage = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof collectPackage>>, TError,CollectPackageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof collectPackage>>,
        TError,
        CollectPackageMutationVariables,
        TContext
      > => {
      return useMutation(getCollectPackageMutationOptions(options), queryClient);
    }

/**
 * Receive the gateway's signed callback. The body's format belongs to the gateway adapter.
 */
export const receivePaymentCallback = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/payments/webhook`, method: 'POST', signal
    },
      options);
    }




export const getReceivePaymentCallbackMutationKey = () => ['receivePaymentCallback'] as const;

export const getReceivePaymentCallbackMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof receivePaymentCallback>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof receivePaymentCallback>>, TError,void, TContext> => {

const mutationKey = getReceivePaymentCallbackMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof receivePaymentCallback>>, void> = () => {


          return  receivePaymentCallback(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReceivePaymentCallbackMutationResult = NonNullable<Awaited<ReturnType<typeof receivePaymentCallback>>>

    export type ReceivePaymentCallbackMutationError = ErrorType<ErrorBody>


    /** Receive the gateway's signed callback. The body's format belongs to the gateway adapter. */
export const useReceivePaymentCallback = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof receivePaymentCallback>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof receivePaymentCallback>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getReceivePaymentCallbackMutationOptions(options), queryClient);
    }

export const deletePost = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeletePostMutationKey = () => ['deletePost'] as const;

export const getDeletePostMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext> => {

const mutationKey = getDeletePostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePost>>, DeletePostMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  deletePost(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePostMutationResult = NonNullable<Awaited<ReturnType<typeof deletePost>>>

    export type DeletePostMutationError = ErrorType<ErrorBody>
    export type DeletePostMutationVariables = {postId: string}

    export const useDeletePost = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePost>>,
        TError,
        DeletePostMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePostMutationOptions(options), queryClient);
    }

export const getPost = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<FeedPost>(
      {url: `/posts/${encodeURIComponent(String(postId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetPostQueryKey = (postId: string,) => {
    const queryKey = [
    `/posts/${postId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getPost>>, ErrorType<ErrorBody>>;
    }


export const getGetPostQueryOptions = <TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorType<ErrorBody>>(postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPostQueryKey(postId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPost>>> = ({ signal }) => getPost(postId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: postId !== null && postId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
}

export type GetPostQueryResult = NonNullable<Awaited<ReturnType<typeof getPost>>>
export type GetPostQueryError = ErrorType<ErrorBody>


export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorType<ErrorBody>>(
 postId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPost>>,
          TError,
          Awaited<ReturnType<typeof getPost>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPost>>,
          TError,
          Awaited<ReturnType<typeof getPost>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> } {

  const queryOptions = getGetPostQueryOptions(postId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listPostComments = (
    postId: string,
    params?: ListPostCommentsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PostCommentPage>(
      {url: `/posts/${encodeURIComponent(String(postId))}/comments`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPostCommentsInfiniteQueryKey = (postId: string,
    params?: ListPostCommentsParams,) => {
    const queryKey = [
    'infinite', `/posts/${postId}/comments`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListPostCommentsQueryKey = (postId: string,
    params?: ListPostCommentsParams,) => {
    const queryKey = [
    `/posts/${postId}/comments`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPostComments>>, ErrorType<ErrorBody>>;
    }


export const getListPostCommentsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError = ErrorType<ErrorBody>>(postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPostCommentsInfiniteQueryKey(postId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPostComments>>, QueryKey, ListPostCommentsParams['cursor']> = ({ signal, pageParam }) => listPostComments(postId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: postId !== null && postId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> }
}

export type ListPostCommentsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPostComments>>>
export type ListPostCommentsInfiniteQueryError = ErrorType<ErrorBody>


export function useListPostCommentsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params: undefined |  ListPostCommentsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPostComments>>,
          TError,
          Awaited<ReturnType<typeof listPostComments>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> }
export function useListPostCommentsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPostComments>>,
          TError,
          Awaited<ReturnType<typeof listPostComments>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> }
export function useListPostCommentsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> }
export function useListPostCommentsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData, QueryKey, ListPostCommentsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> } {

  const queryOptions = getListPostCommentsInfiniteQueryOptions(postId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listPostComments>>, ListPostCommentsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPostCommentsQueryOptions = <TData = Awaited<ReturnType<typeof listPostComments>>, TError = ErrorType<ErrorBody>>(postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPostCommentsQueryKey(postId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPostComments>>> = ({ signal }) => listPostComments(postId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: postId !== null && postId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> }
}

export type ListPostCommentsQueryResult = NonNullable<Awaited<ReturnType<typeof listPostComments>>>
export type ListPostCommentsQueryError = ErrorType<ErrorBody>


export function useListPostComments<TData = Awaited<ReturnType<typeof listPostComments>>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params: undefined |  ListPostCommentsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPostComments>>,
          TError,
          Awaited<ReturnType<typeof listPostComments>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> }
export function useListPostComments<TData = Awaited<ReturnType<typeof listPostComments>>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPostComments>>,
          TError,
          Awaited<ReturnType<typeof listPostComments>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> }
export function useListPostComments<TData = Awaited<ReturnType<typeof listPostComments>>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> }
export function useListPostComments<TData = Awaited<ReturnType<typeof listPostComments>>, TError = ErrorType<ErrorBody>>(
 postId: string,
    params?: ListPostCommentsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPostComments>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> } {

  const queryOptions = getListPostCommentsQueryOptions(postId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPostComments>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const addPostComment = (
    postId: string,
    commentInput: CommentInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PostComment>(
      {url: `/posts/${encodeURIComponent(String(postId))}/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: commentInput, signal
    },
      options);
    }




export const getAddPostCommentMutationKey = () => ['addPostComment'] as const;

export const getAddPostCommentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addPostComment>>, TError,AddPostCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addPostComment>>, TError,AddPostCommentMutationVariables, TContext> => {

const mutationKey = getAddPostCommentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addPostComment>>, AddPostCommentMutationVariables> = (props) => {
          const {postId,data} = props ?? {};

          return  addPostComment(postId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AddPostCommentMutationResult = NonNullable<Awaited<ReturnType<typeof addPostComment>>>
    export type AddPostCommentMutationBody = CommentInput
    export type AddPostCommentMutationError = ErrorType<ErrorBody>
    export type AddPostCommentMutationVariables = {postId: string;data: CommentInput}

    export const useAddPostComment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addPostComment>>, TError,AddPostCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addPostComment>>,
        TError,
        AddPostCommentMutationVariables,
        TContext
      > => {
      return useMutation(getAddPostCommentMutationOptions(options), queryClient);
    }

export const setPostLike = (
    postId: string,
    likeInput: LikeInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/like`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: likeInput, signal
    },
      options);
    }




export const getSetPostLikeMutationKey = () => ['setPostLike'] as const;

export const getSetPostLikeMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPostLike>>, TError,SetPostLikeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setPostLike>>, TError,SetPostLikeMutationVariables, TContext> => {

const mutationKey = getSetPostLikeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setPostLike>>, SetPostLikeMutationVariables> = (props) => {
          const {postId,data} = props ?? {};

          return  setPostLike(postId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetPostLikeMutationResult = NonNullable<Awaited<ReturnType<typeof setPostLike>>>
    export type SetPostLikeMutationBody = LikeInput
    export type SetPostLikeMutationError = ErrorType<ErrorBody>
    export type SetPostLikeMutationVariables = {postId: string;data: LikeInput}

    export const useSetPostLike = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPostLike>>, TError,SetPostLikeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setPostLike>>,
        TError,
        SetPostLikeMutationVariables,
        TContext
      > => {
      return useMutation(getSetPostLikeMutationOptions(options), queryClient);
    }

export const setNoticePin = (
    postId: string,
    pinInput: PinInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/pin`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pinInput, signal
    },
      options);
    }




export const getSetNoticePinMutationKey = () => ['setNoticePin'] as const;

export const getSetNoticePinMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setNoticePin>>, TError,SetNoticePinMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setNoticePin>>, TError,SetNoticePinMutationVariables, TContext> => {

const mutationKey = getSetNoticePinMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setNoticePin>>, SetNoticePinMutationVariables> = (props) => {
          const {postId,data} = props ?? {};

          return  setNoticePin(postId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetNoticePinMutationResult = NonNullable<Awaited<ReturnType<typeof setNoticePin>>>
    export type SetNoticePinMutationBody = PinInput
    export type SetNoticePinMutationError = ErrorType<ErrorBody>
    export type SetNoticePinMutationVariables = {postId: string;data: PinInput}

    export const useSetNoticePin = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setNoticePin>>, TError,SetNoticePinMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setNoticePin>>,
        TError,
        SetNoticePinMutationVariables,
        TContext
      > => {
      return useMutation(getSetNoticePinMutationOptions(options), queryClient);
    }

export const getNoticeReach = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<NoticeReach>(
      {url: `/posts/${encodeURIComponent(String(postId))}/reach`, method: 'GET', signal
    },
      options);
    }




export const getGetNoticeReachQueryKey = (postId: string,) => {
    const queryKey = [
    `/posts/${postId}/reach`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getNoticeReach>>, ErrorType<ErrorBody>>;
    }


export const getGetNoticeReachQueryOptions = <TData = Awaited<ReturnType<typeof getNoticeReach>>, TError = ErrorType<ErrorBody>>(postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetNoticeReachQueryKey(postId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getNoticeReach>>> = ({ signal }) => getNoticeReach(postId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: postId !== null && postId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> }
}

export type GetNoticeReachQueryResult = NonNullable<Awaited<ReturnType<typeof getNoticeReach>>>
export type GetNoticeReachQueryError = ErrorType<ErrorBody>


export function useGetNoticeReach<TData = Awaited<ReturnType<typeof getNoticeReach>>, TError = ErrorType<ErrorBody>>(
 postId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNoticeReach>>,
          TError,
          Awaited<ReturnType<typeof getNoticeReach>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> }
export function useGetNoticeReach<TData = Awaited<ReturnType<typeof getNoticeReach>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNoticeReach>>,
          TError,
          Awaited<ReturnType<typeof getNoticeReach>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> }
export function useGetNoticeReach<TData = Awaited<ReturnType<typeof getNoticeReach>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> }
export function useGetNoticeReach<TData = Awaited<ReturnType<typeof getNoticeReach>>, TError = ErrorType<ErrorBody>>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNoticeReach>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> } {

  const queryOptions = getGetNoticeReachQueryOptions(postId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getNoticeReach>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const markNoticeRead = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/read`, method: 'POST', signal
    },
      options);
    }




export const getMarkNoticeReadMutationKey = () => ['markNoticeRead'] as const;

export const getMarkNoticeReadMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNoticeRead>>, TError,MarkNoticeReadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof markNoticeRead>>, TError,MarkNoticeReadMutationVariables, TContext> => {

const mutationKey = getMarkNoticeReadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markNoticeRead>>, MarkNoticeReadMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  markNoticeRead(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MarkNoticeReadMutationResult = NonNullable<Awaited<ReturnType<typeof markNoticeRead>>>

    export type MarkNoticeReadMutationError = ErrorType<ErrorBody>
    export type MarkNoticeReadMutationVariables = {postId: string}

    export const useMarkNoticeRead = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNoticeRead>>, TError,MarkNoticeReadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markNoticeRead>>,
        TError,
        MarkNoticeReadMutationVariables,
        TContext
      > => {
      return useMutation(getMarkNoticeReadMutationOptions(options), queryClient);
    }

export const sendNoticeReminder = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/reminders`, method: 'POST', signal
    },
      options);
    }




export const getSendNoticeReminderMutationKey = () => ['sendNoticeReminder'] as const;

export const getSendNoticeReminderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendNoticeReminder>>, TError,SendNoticeReminderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof sendNoticeReminder>>, TError,SendNoticeReminderMutationVariables, TContext> => {

const mutationKey = getSendNoticeReminderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof sendNoticeReminder>>, SendNoticeReminderMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  sendNoticeReminder(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SendNoticeReminderMutationResult = NonNullable<Awaited<ReturnType<typeof sendNoticeReminder>>>

    export type SendNoticeReminderMutationError = ErrorType<ErrorBody>
    export type SendNoticeReminderMutationVariables = {postId: string}

    export const useSendNoticeReminder = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendNoticeReminder>>, TError,SendNoticeReminderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof sendNoticeReminder>>,
        TError,
        SendNoticeReminderMutationVariables,
        TContext
      > => {
      return useMutation(getSendNoticeReminderMutationOptions(options), queryClient);
    }

export const dismissPostReports = (
    postId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/reports`, method: 'DELETE', signal
    },
      options);
    }




export const getDismissPostReportsMutationKey = () => ['dismissPostReports'] as const;

export const getDismissPostReportsMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof dismissPostReports>>, TError,DismissPostReportsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof dismissPostReports>>, TError,DismissPostReportsMutationVariables, TContext> => {

const mutationKey = getDismissPostReportsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof dismissPostReports>>, DismissPostReportsMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  dismissPostReports(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DismissPostReportsMutationResult = NonNullable<Awaited<ReturnType<typeof dismissPostReports>>>

    export type DismissPostReportsMutationError = ErrorType<ErrorBody>
    export type DismissPostReportsMutationVariables = {postId: string}

    export const useDismissPostReports = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof dismissPostReports>>, TError,DismissPostReportsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof dismissPostReports>>,
        TError,
        DismissPostReportsMutationVariables,
        TContext
      > => {
      return useMutation(getDismissPostReportsMutationOptions(options), queryClient);
    }

export const reportPost = (
    postId: string,
    postReportInput: PostReportInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: postReportInput, signal
    },
      options);
    }




export const getReportPostMutationKey = () => ['reportPost'] as const;

export const getReportPostMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportPost>>, TError,ReportPostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof reportPost>>, TError,ReportPostMutationVariables, TContext> => {

const mutationKey = getReportPostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof reportPost>>, ReportPostMutationVariables> = (props) => {
          const {postId,data} = props ?? {};

          return  reportPost(postId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReportPostMutationResult = NonNullable<Awaited<ReturnType<typeof reportPost>>>
    export type ReportPostMutationBody = PostReportInput
    export type ReportPostMutationError = ErrorType<ErrorBody>
    export type ReportPostMutationVariables = {postId: string;data: PostReportInput}

    export const useReportPost = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportPost>>, TError,ReportPostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof reportPost>>,
        TError,
        ReportPostMutationVariables,
        TContext
      > => {
      return useMutation(getReportPostMutationOptions(options), queryClient);
    }

export const setPollVote = (
    postId: string,
    pollVoteInput: PollVoteInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/posts/${encodeURIComponent(String(postId))}/vote`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pollVoteInput, signal
    },
      options);
    }




export const getSetPollVoteMutationKey = () => ['setPollVote'] as const;

export const getSetPollVoteMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPollVote>>, TError,SetPollVoteMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setPollVote>>, TError,SetPollVoteMutationVariables, TContext> => {

const mutationKey = getSetPollVoteMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setPollVote>>, SetPollVoteMutationVariables> = (props) => {
          const {postId,data} = props ?? {};

          return  setPollVote(postId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetPollVoteMutationResult = NonNullable<Awaited<ReturnType<typeof setPollVote>>>
    export type SetPollVoteMutationBody = PollVoteInput
    export type SetPollVoteMutationError = ErrorType<ErrorBody>
    export type SetPollVoteMutationVariables = {postId: string;data: PollVoteInput}

    export const useSetPollVote = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPollVote>>, TError,SetPollVoteMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setPollVote>>,
        TError,
        SetPollVoteMutationVariables,
        TContext
      > => {
      return useMutation(getSetPollVoteMutationOptions(options), queryClient);
    }

/**
 * Delete a proposal, as its author or a manager.
 */
export const deletePurchaseProposal = (
    proposalId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/purchase-proposals/${encodeURIComponent(String(proposalId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeletePurchaseProposalMutationKey = () => ['deletePurchaseProposal'] as const;

export const getDeletePurchaseProposalMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseProposal>>, TError,DeletePurchaseProposalMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseProposal>>, TError,DeletePurchaseProposalMutationVariables, TContext> => {

const mutationKey = getDeletePurchaseProposalMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePurchaseProposal>>, DeletePurchaseProposalMutationVariables> = (props) => {
          const {proposalId} = props ?? {};

          return  deletePurchaseProposal(proposalId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePurchaseProposalMutationResult = NonNullable<Awaited<ReturnType<typeof deletePurchaseProposal>>>

    export type DeletePurchaseProposalMutationError = ErrorType<ErrorBody>
    export type DeletePurchaseProposalMutationVariables = {proposalId: string}

    /** Delete a proposal, as its author or a manager. */
export const useDeletePurchaseProposal = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseProposal>>, TError,DeletePurchaseProposalMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePurchaseProposal>>,
        TError,
        DeletePurchaseProposalMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePurchaseProposalMutationOptions(options), queryClient);
    }

export const getPurchaseProposal = (
    proposalId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ProposalLine>(
      {url: `/purchase-proposals/${encodeURIComponent(String(proposalId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetPurchaseProposalQueryKey = (proposalId: string,) => {
    const queryKey = [
    `/purchase-proposals/${proposalId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, ErrorType<ErrorBody>>;
    }


export const getGetPurchaseProposalQueryOptions = <TData = Awaited<ReturnType<typeof getPurchaseProposal>>, TError = ErrorType<ErrorBody>>(proposalId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPurchaseProposalQueryKey(proposalId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPurchaseProposal>>> = ({ signal }) => getPurchaseProposal(proposalId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: proposalId !== null && proposalId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> }
}

export type GetPurchaseProposalQueryResult = NonNullable<Awaited<ReturnType<typeof getPurchaseProposal>>>
export type GetPurchaseProposalQueryError = ErrorType<ErrorBody>


export function useGetPurchaseProposal<TData = Awaited<ReturnType<typeof getPurchaseProposal>>, TError = ErrorType<ErrorBody>>(
 proposalId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseProposal>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseProposal>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> }
export function useGetPurchaseProposal<TData = Awaited<ReturnType<typeof getPurchaseProposal>>, TError = ErrorType<ErrorBody>>(
 proposalId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseProposal>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseProposal>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> }
export function useGetPurchaseProposal<TData = Awaited<ReturnType<typeof getPurchaseProposal>>, TError = ErrorType<ErrorBody>>(
 proposalId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> }
export function useGetPurchaseProposal<TData = Awaited<ReturnType<typeof getPurchaseProposal>>, TError = ErrorType<ErrorBody>>(
 proposalId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseProposal>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> } {

  const queryOptions = getGetPurchaseProposalQueryOptions(proposalId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPurchaseProposal>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const withdrawProposalInterest = (
    proposalId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/purchase-proposals/${encodeURIComponent(String(proposalId))}/interest`, method: 'DELETE', signal
    },
      options);
    }




export const getWithdrawProposalInterestMutationKey = () => ['withdrawProposalInterest'] as const;

export const getWithdrawProposalInterestMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawProposalInterest>>, TError,WithdrawProposalInterestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof withdrawProposalInterest>>, TError,WithdrawProposalInterestMutationVariables, TContext> => {

const mutationKey = getWithdrawProposalInterestMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof withdrawProposalInterest>>, WithdrawProposalInterestMutationVariables> = (props) => {
          const {proposalId} = props ?? {};

          return  withdrawProposalInterest(proposalId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type WithdrawProposalInterestMutationResult = NonNullable<Awaited<ReturnType<typeof withdrawProposalInterest>>>

    export type WithdrawProposalInterestMutationError = ErrorType<ErrorBody>
    export type WithdrawProposalInterestMutationVariables = {proposalId: string}

    export const useWithdrawProposalInterest = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof withdrawProposalInterest>>, TError,WithdrawProposalInterestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof withdrawProposalInterest>>,
        TError,
        WithdrawProposalInterestMutationVariables,
        TContext
      > => {
      return useMutation(getWithdrawProposalInterestMutationOptions(options), queryClient);
    }

export const setProposalInterest = (
    proposalId: string,
    quantityInput: QuantityInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/purchase-proposals/${encodeURIComponent(String(proposalId))}/interest`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quantityInput, signal
    },
      options);
    }




export const getSetProposalInterestMutationKey = () => ['setProposalInterest'] as const;

export const getSetProposalInterestMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setProposalInterest>>, TError,SetProposalInterestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setProposalInterest>>, TError,SetProposalInterestMutationVariables, TContext> => {

const mutationKey = getSetProposalInterestMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setProposalInterest>>, SetProposalInterestMutationVariables> = (props) => {
          const {proposalId,data} = props ?? {};

          return  setProposalInterest(proposalId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetProposalInterestMutationResult = NonNullable<Awaited<ReturnType<typeof setProposalInterest>>>
    export type SetProposalInterestMutationBody = QuantityInput
    export type SetProposalInterestMutationError = ErrorType<ErrorBody>
    export type SetProposalInterestMutationVariables = {proposalId: string;data: QuantityInput}

    export const useSetProposalInterest = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setProposalInterest>>, TError,SetProposalInterestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setProposalInterest>>,
        TError,
        SetProposalInterestMutationVariables,
        TContext
      > => {
      return useMutation(getSetProposalInterestMutationOptions(options), queryClient);
    }

/**
 * Delete a question, as its author or a manager.
 */
export const deletePurchaseQuestion = (
    questionId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/purchase-questions/${encodeURIComponent(String(questionId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeletePurchaseQuestionMutationKey = () => ['deletePurchaseQuestion'] as const;

export const getDeletePurchaseQuestionMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseQuestion>>, TError,DeletePurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseQuestion>>, TError,DeletePurchaseQuestionMutationVariables, TContext> => {

const mutationKey = getDeletePurchaseQuestionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePurchaseQuestion>>, DeletePurchaseQuestionMutationVariables> = (props) => {
          const {questionId} = props ?? {};

          return  deletePurchaseQuestion(questionId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePurchaseQuestionMutationResult = NonNullable<Awaited<ReturnType<typeof deletePurchaseQuestion>>>

    export type DeletePurchaseQuestionMutationError = ErrorType<ErrorBody>
    export type DeletePurchaseQuestionMutationVariables = {questionId: string}

    /** Delete a question, as its author or a manager. */
export const useDeletePurchaseQuestion = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePurchaseQuestion>>, TError,DeletePurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePurchaseQuestion>>,
        TError,
        DeletePurchaseQuestionMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePurchaseQuestionMutationOptions(options), queryClient);
    }

export const answerPurchaseQuestion = (
    questionId: string,
    purchaseTextInput: PurchaseTextInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/purchase-questions/${encodeURIComponent(String(questionId))}/answer`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: purchaseTextInput, signal
    },
      options);
    }




export const getAnswerPurchaseQuestionMutationKey = () => ['answerPurchaseQuestion'] as const;

export const getAnswerPurchaseQuestionMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof answerPurchaseQuestion>>, TError,AnswerPurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof answerPurchaseQuestion>>, TError,AnswerPurchaseQuestionMutationVariables, TContext> => {

const mutationKey = getAnswerPurchaseQuestionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof answerPurchaseQuestion>>, AnswerPurchaseQuestionMutationVariables> = (props) => {
          const {questionId,data} = props ?? {};

          return  answerPurchaseQuestion(questionId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AnswerPurchaseQuestionMutationResult = NonNullable<Awaited<ReturnType<typeof answerPurchaseQuestion>>>
    export type AnswerPurchaseQuestionMutationBody = PurchaseTextInput
    export type AnswerPurchaseQuestionMutationError = ErrorType<ErrorBody>
    export type AnswerPurchaseQuestionMutationVariables = {questionId: string;data: PurchaseTextInput}

    export const useAnswerPurchaseQuestion = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof answerPurchaseQuestion>>, TError,AnswerPurchaseQuestionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof answerPurchaseQuestion>>,
        TError,
        AnswerPurchaseQuestionMutationVariables,
        TContext
      > => {
      return useMutation(getAnswerPurchaseQuestionMutationOptions(options), queryClient);
    }

/**
 * Readiness: the database answers too. Otherwise 503.
 */
export const checkReadiness = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/ready`, method: 'GET', signal
    },
      options);
    }




export const getCheckReadinessQueryKey = () => {
    const queryKey = [
    `/ready`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof checkReadiness>>, ErrorType<ErrorBody>>;
    }


export const getCheckReadinessQueryOptions = <TData = Awaited<ReturnType<typeof checkReadiness>>, TError = ErrorType<ErrorBody>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getCheckReadinessQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof checkReadiness>>> = ({ signal }) => checkReadiness(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> }
}

export type CheckReadinessQueryResult = NonNullable<Awaited<ReturnType<typeof checkReadiness>>>
export type CheckReadinessQueryError = ErrorType<ErrorBody>


/** Readiness: the database answers too. Otherwise 503. */
export function useCheckReadiness<TData = Awaited<ReturnType<typeof checkReadiness>>, TError = ErrorType<ErrorBody>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkReadiness>>,
          TError,
          Awaited<ReturnType<typeof checkReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> }
/** Readiness: the database answers too. Otherwise 503. */
export function useCheckReadiness<TData = Awaited<ReturnType<typeof checkReadiness>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkReadiness>>,
          TError,
          Awaited<ReturnType<typeof checkReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> }
/** Readiness: the database answers too. Otherwise 503. */
export function useCheckReadiness<TData = Awaited<ReturnType<typeof checkReadiness>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> }
/** Readiness: the database answers too. Otherwise 503. */
export function useCheckReadiness<TData = Awaited<ReturnType<typeof checkReadiness>>, TError = ErrorType<ErrorBody>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> } {

  const queryOptions = getCheckReadinessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof checkReadiness>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getRequest = (
    requestId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestDetail>(
      {url: `/requests/${encodeURIComponent(String(requestId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetRequestQueryKey = (requestId: string,) => {
    const queryKey = [
    `/requests/${requestId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getRequest>>, ErrorType<ErrorBody>>;
    }


export const getGetRequestQueryOptions = <TData = Awaited<ReturnType<typeof getRequest>>, TError = ErrorType<ErrorBody>>(requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRequestQueryKey(requestId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRequest>>> = ({ signal }) => getRequest(requestId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: requestId !== null && requestId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> }
}

export type GetRequestQueryResult = NonNullable<Awaited<ReturnType<typeof getRequest>>>
export type GetRequestQueryError = ErrorType<ErrorBody>


export function useGetRequest<TData = Awaited<ReturnType<typeof getRequest>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequest>>,
          TError,
          Awaited<ReturnType<typeof getRequest>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> }
export function useGetRequest<TData = Awaited<ReturnType<typeof getRequest>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRequest>>,
          TError,
          Awaited<ReturnType<typeof getRequest>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> }
export function useGetRequest<TData = Awaited<ReturnType<typeof getRequest>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> }
export function useGetRequest<TData = Awaited<ReturnType<typeof getRequest>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRequest>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> } {

  const queryOptions = getGetRequestQueryOptions(requestId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getRequest>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const assignRequest = (
    requestId: string,
    requestAssignment: RequestAssignment,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/assignee`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: requestAssignment, signal
    },
      options);
    }




export const getAssignRequestMutationKey = () => ['assignRequest'] as const;

export const getAssignRequestMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof assignRequest>>, TError,AssignRequestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof assignRequest>>, TError,AssignRequestMutationVariables, TContext> => {

const mutationKey = getAssignRequestMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof assignRequest>>, AssignRequestMutationVariables> = (props) => {
          const {requestId,data} = props ?? {};

          return  assignRequest(requestId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AssignRequestMutationResult = NonNullable<Awaited<ReturnType<typeof assignRequest>>>
    export type AssignRequestMutationBody = RequestAssignment
    export type AssignRequestMutationError = ErrorType<ErrorBody>
    export type AssignRequestMutationVariables = {requestId: string;data: RequestAssignment}

    export const useAssignRequest = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof assignRequest>>, TError,AssignRequestMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof assignRequest>>,
        TError,
        AssignRequestMutationVariables,
        TContext
      > => {
      return useMutation(getAssignRequestMutationOptions(options), queryClient);
    }

export const listRequestAssignees = (
    requestId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PersonItems>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/assignees`, method: 'GET', signal
    },
      options);
    }




export const getListRequestAssigneesQueryKey = (requestId: string,) => {
    const queryKey = [
    `/requests/${requestId}/assignees`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listRequestAssignees>>, ErrorType<ErrorBody>>;
    }


export const getListRequestAssigneesQueryOptions = <TData = Awaited<ReturnType<typeof listRequestAssignees>>, TError = ErrorType<ErrorBody>>(requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRequestAssigneesQueryKey(requestId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRequestAssignees>>> = ({ signal }) => listRequestAssignees(requestId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: requestId !== null && requestId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> }
}

export type ListRequestAssigneesQueryResult = NonNullable<Awaited<ReturnType<typeof listRequestAssignees>>>
export type ListRequestAssigneesQueryError = ErrorType<ErrorBody>


export function useListRequestAssignees<TData = Awaited<ReturnType<typeof listRequestAssignees>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestAssignees>>,
          TError,
          Awaited<ReturnType<typeof listRequestAssignees>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> }
export function useListRequestAssignees<TData = Awaited<ReturnType<typeof listRequestAssignees>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestAssignees>>,
          TError,
          Awaited<ReturnType<typeof listRequestAssignees>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> }
export function useListRequestAssignees<TData = Awaited<ReturnType<typeof listRequestAssignees>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> }
export function useListRequestAssignees<TData = Awaited<ReturnType<typeof listRequestAssignees>>, TError = ErrorType<ErrorBody>>(
 requestId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestAssignees>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> } {

  const queryOptions = getListRequestAssigneesQueryOptions(requestId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestAssignees>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const addRequestComment = (
    requestId: string,
    requestCommentInput: RequestCommentInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestEventLine>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestCommentInput, signal
    },
      options);
    }




export const getAddRequestCommentMutationKey = () => ['addRequestComment'] as const;

export const getAddRequestCommentMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addRequestComment>>, TError,AddRequestCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addRequestComment>>, TError,AddRequestCommentMutationVariables, TContext> => {

const mutationKey = getAddRequestCommentMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addRequestComment>>, AddRequestCommentMutationVariables> = (props) => {
          const {requestId,data} = props ?? {};

          return  addRequestComment(requestId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AddRequestCommentMutationResult = NonNullable<Awaited<ReturnType<typeof addRequestComment>>>
    export type AddRequestCommentMutationBody = RequestCommentInput
    export type AddRequestCommentMutationError = ErrorType<ErrorBody>
    export type AddRequestCommentMutationVariables = {requestId: string;data: RequestCommentInput}

    export const useAddRequestComment = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addRequestComment>>, TError,AddRequestCommentMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addRequestComment>>,
        TError,
        AddRequestCommentMutationVariables,
        TContext
      > => {
      return useMutation(getAddRequestCommentMutationOptions(options), queryClient);
    }

export const listRequestEvents = (
    requestId: string,
    params?: ListRequestEventsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestEventLinePage>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/events`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListRequestEventsInfiniteQueryKey = (requestId: string,
    params?: ListRequestEventsParams,) => {
    const queryKey = [
    'infinite', `/requests/${requestId}/events`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, ErrorType<ErrorBody>>;
    }

export const getListRequestEventsQueryKey = (requestId: string,
    params?: ListRequestEventsParams,) => {
    const queryKey = [
    `/requests/${requestId}/events`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listRequestEvents>>, ErrorType<ErrorBody>>;
    }


export const getListRequestEventsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError = ErrorType<ErrorBody>>(requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRequestEventsInfiniteQueryKey(requestId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRequestEvents>>, QueryKey, ListRequestEventsParams['cursor']> = ({ signal, pageParam }) => listRequestEvents(requestId,{...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, enabled: requestId !== null && requestId !== undefined, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> }
}

export type ListRequestEventsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listRequestEvents>>>
export type ListRequestEventsInfiniteQueryError = ErrorType<ErrorBody>


export function useListRequestEventsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params: undefined |  ListRequestEventsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestEvents>>,
          TError,
          Awaited<ReturnType<typeof listRequestEvents>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> }
export function useListRequestEventsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestEvents>>,
          TError,
          Awaited<ReturnType<typeof listRequestEvents>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> }
export function useListRequestEventsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> }
export function useListRequestEventsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData, QueryKey, ListRequestEventsParams['cursor']>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> } {

  const queryOptions = getListRequestEventsInfiniteQueryOptions(requestId,params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, InfiniteData<Awaited<ReturnType<typeof listRequestEvents>>, ListRequestEventsParams['cursor']>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListRequestEventsQueryOptions = <TData = Awaited<ReturnType<typeof listRequestEvents>>, TError = ErrorType<ErrorBody>>(requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRequestEventsQueryKey(requestId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRequestEvents>>> = ({ signal }) => listRequestEvents(requestId,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: requestId !== null && requestId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> }
}

export type ListRequestEventsQueryResult = NonNullable<Awaited<ReturnType<typeof listRequestEvents>>>
export type ListRequestEventsQueryError = ErrorType<ErrorBody>


export function useListRequestEvents<TData = Awaited<ReturnType<typeof listRequestEvents>>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params: undefined |  ListRequestEventsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestEvents>>,
          TError,
          Awaited<ReturnType<typeof listRequestEvents>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> }
export function useListRequestEvents<TData = Awaited<ReturnType<typeof listRequestEvents>>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRequestEvents>>,
          TError,
          Awaited<ReturnType<typeof listRequestEvents>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> }
export function useListRequestEvents<TData = Awaited<ReturnType<typeof listRequestEvents>>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> }
export function useListRequestEvents<TData = Awaited<ReturnType<typeof listRequestEvents>>, TError = ErrorType<ErrorBody>>(
 requestId: string,
    params?: ListRequestEventsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRequestEvents>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> } {

  const queryOptions = getListRequestEventsQueryOptions(requestId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listRequestEvents>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const recordRequestExpense = (
    requestId: string,
    expenseInput: ExpenseInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestDetail>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/expenses`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: expenseInput, signal
    },
      options);
    }




export const getRecordRequestExpenseMutationKey = () => ['recordRequestExpense'] as const;

export const getRecordRequestExpenseMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordRequestExpense>>, TError,RecordRequestExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordRequestExpense>>, TError,RecordRequestExpenseMutationVariables, TContext> => {

const mutationKey = getRecordRequestExpenseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordRequestExpense>>, RecordRequestExpenseMutationVariables> = (props) => {
          const {requestId,data} = props ?? {};

          return  recordRequestExpense(requestId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordRequestExpenseMutationResult = NonNullable<Awaited<ReturnType<typeof recordRequestExpense>>>
    export type RecordRequestExpenseMutationBody = ExpenseInput
    export type RecordRequestExpenseMutationError = ErrorType<ErrorBody>
    export type RecordRequestExpenseMutationVariables = {requestId: string;data: ExpenseInput}

    export const useRecordRequestExpense = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordRequestExpense>>, TError,RecordRequestExpenseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordRequestExpense>>,
        TError,
        RecordRequestExpenseMutationVariables,
        TContext
      > => {
      return useMutation(getRecordRequestExpenseMutationOptions(options), queryClient);
    }

export const changeRequestStatus = (
    requestId: string,
    requestStatusChange: RequestStatusChange,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<RequestDetail>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/status`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestStatusChange, signal
    },
      options);
    }




export const getChangeRequestStatusMutationKey = () => ['changeRequestStatus'] as const;

export const getChangeRequestStatusMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeRequestStatus>>, TError,ChangeRequestStatusMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof changeRequestStatus>>, TError,ChangeRequestStatusMutationVariables, TContext> => {

const mutationKey = getChangeRequestStatusMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof changeRequestStatus>>, ChangeRequestStatusMutationVariables> = (props) => {
          const {requestId,data} = props ?? {};

          return  changeRequestStatus(requestId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ChangeRequestStatusMutationResult = NonNullable<Awaited<ReturnType<typeof changeRequestStatus>>>
    export type ChangeRequestStatusMutationBody = RequestStatusChange
    export type ChangeRequestStatusMutationError = ErrorType<ErrorBody>
    export type ChangeRequestStatusMutationVariables = {requestId: string;data: RequestStatusChange}

    export const useChangeRequestStatus = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeRequestStatus>>, TError,ChangeRequestStatusMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof changeRequestStatus>>,
        TError,
        ChangeRequestStatusMutationVariables,
        TContext
      > => {
      return useMutation(getChangeRequestStatusMutationOptions(options), queryClient);
    }

export const removeRequestSupport = (
    requestId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/support`, method: 'DELETE', signal
    },
      options);
    }




export const getRemoveRequestSupportMutationKey = () => ['removeRequestSupport'] as const;

export const getRemoveRequestSupportMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeRequestSupport>>, TError,RemoveRequestSupportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeRequestSupport>>, TError,RemoveRequestSupportMutationVariables, TContext> => {

const mutationKey = getRemoveRequestSupportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeRequestSupport>>, RemoveRequestSupportMutationVariables> = (props) => {
          const {requestId} = props ?? {};

          return  removeRequestSupport(requestId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RemoveRequestSupportMutationResult = NonNullable<Awaited<ReturnType<typeof removeRequestSupport>>>

    export type RemoveRequestSupportMutationError = ErrorType<ErrorBody>
    export type RemoveRequestSupportMutationVariables = {requestId: string}

    export const useRemoveRequestSupport = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeRequestSupport>>, TError,RemoveRequestSupportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeRequestSupport>>,
        TError,
        RemoveRequestSupportMutationVariables,
        TContext
      > => {
      return useMutation(getRemoveRequestSupportMutationOptions(options), queryClient);
    }

export const addRequestSupport = (
    requestId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/requests/${encodeURIComponent(String(requestId))}/support`, method: 'PUT', signal
    },
      options);
    }




export const getAddRequestSupportMutationKey = () => ['addRequestSupport'] as const;

export const getAddRequestSupportMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addRequestSupport>>, TError,AddRequestSupportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addRequestSupport>>, TError,AddRequestSupportMutationVariables, TContext> => {

const mutationKey = getAddRequestSupportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addRequestSupport>>, AddRequestSupportMutationVariables> = (props) => {
          const {requestId} = props ?? {};

          return  addRequestSupport(requestId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AddRequestSupportMutationResult = NonNullable<Awaited<ReturnType<typeof addRequestSupport>>>

    export type AddRequestSupportMutationError = ErrorType<ErrorBody>
    export type AddRequestSupportMutationVariables = {requestId: string}

    export const useAddRequestSupport = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addRequestSupport>>, TError,AddRequestSupportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addRequestSupport>>,
        TError,
        AddRequestSupportMutationVariables,
        TContext
      > => {
      return useMutation(getAddRequestSupportMutationOptions(options), queryClient);
    }

export const declineSavingIdea = (
    ideaId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/saving-ideas/${encodeURIComponent(String(ideaId))}/decline`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getDeclineSavingIdeaMutationKey = () => ['declineSavingIdea'] as const;

export const getDeclineSavingIdeaMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof declineSavingIdea>>, TError,DeclineSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof declineSavingIdea>>, TError,DeclineSavingIdeaMutationVariables, TContext> => {

const mutationKey = getDeclineSavingIdeaMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof declineSavingIdea>>, DeclineSavingIdeaMutationVariables> = (props) => {
          const {ideaId,data} = props ?? {};

          return  declineSavingIdea(ideaId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeclineSavingIdeaMutationResult = NonNullable<Awaited<ReturnType<typeof declineSavingIdea>>>
    export type DeclineSavingIdeaMutationBody = FinanceNote
    export type DeclineSavingIdeaMutationError = ErrorType<ErrorBody>
    export type DeclineSavingIdeaMutationVariables = {ideaId: string;data: FinanceNote}

    export const useDeclineSavingIdea = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof declineSavingIdea>>, TError,DeclineSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof declineSavingIdea>>,
        TError,
        DeclineSavingIdeaMutationVariables,
        TContext
      > => {
      return useMutation(getDeclineSavingIdeaMutationOptions(options), queryClient);
    }

export const supportSavingIdea = (
    ideaId: string,
    ideaSupportInput: IdeaSupportInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/saving-ideas/${encodeURIComponent(String(ideaId))}/support`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ideaSupportInput, signal
    },
      options);
    }




export const getSupportSavingIdeaMutationKey = () => ['supportSavingIdea'] as const;

export const getSupportSavingIdeaMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof supportSavingIdea>>, TError,SupportSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof supportSavingIdea>>, TError,SupportSavingIdeaMutationVariables, TContext> => {

const mutationKey = getSupportSavingIdeaMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof supportSavingIdea>>, SupportSavingIdeaMutationVariables> = (props) => {
          const {ideaId,data} = props ?? {};

          return  supportSavingIdea(ideaId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SupportSavingIdeaMutationResult = NonNullable<Awaited<ReturnType<typeof supportSavingIdea>>>
    export type SupportSavingIdeaMutationBody = IdeaSupportInput
    export type SupportSavingIdeaMutationError = ErrorType<ErrorBody>
    export type SupportSavingIdeaMutationVariables = {ideaId: string;data: IdeaSupportInput}

    export const useSupportSavingIdea = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof supportSavingIdea>>, TError,SupportSavingIdeaMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof supportSavingIdea>>,
        TError,
        SupportSavingIdeaMutationVariables,
        TContext
      > => {
      return useMutation(getSupportSavingIdeaMutationOptions(options), queryClient);
    }

export const getSpendingAlert = (
    alertId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AlertDetail>(
      {url: `/spending-alerts/${encodeURIComponent(String(alertId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetSpendingAlertQueryKey = (alertId: string,) => {
    const queryKey = [
    `/spending-alerts/${alertId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getSpendingAlert>>, ErrorType<ErrorBody>>;
    }


export const getGetSpendingAlertQueryOptions = <TData = Awaited<ReturnType<typeof getSpendingAlert>>, TError = ErrorType<ErrorBody>>(alertId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSpendingAlertQueryKey(alertId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSpendingAlert>>> = ({ signal }) => getSpendingAlert(alertId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: alertId !== null && alertId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> }
}

export type GetSpendingAlertQueryResult = NonNullable<Awaited<ReturnType<typeof getSpendingAlert>>>
export type GetSpendingAlertQueryError = ErrorType<ErrorBody>


export function useGetSpendingAlert<TData = Awaited<ReturnType<typeof getSpendingAlert>>, TError = ErrorType<ErrorBody>>(
 alertId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingAlert>>,
          TError,
          Awaited<ReturnType<typeof getSpendingAlert>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> }
export function useGetSpendingAlert<TData = Awaited<ReturnType<typeof getSpendingAlert>>, TError = ErrorType<ErrorBody>>(
 alertId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSpendingAlert>>,
          TError,
          Awaited<ReturnType<typeof getSpendingAlert>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> }
export function useGetSpendingAlert<TData = Awaited<ReturnType<typeof getSpendingAlert>>, TError = ErrorType<ErrorBody>>(
 alertId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> }
export function useGetSpendingAlert<TData = Awaited<ReturnType<typeof getSpendingAlert>>, TError = ErrorType<ErrorBody>>(
 alertId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSpendingAlert>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> } {

  const queryOptions = getGetSpendingAlertQueryOptions(alertId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getSpendingAlert>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const resolveSpendingAlert = (
    alertId: string,
    alertResolution: AlertResolution,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/spending-alerts/${encodeURIComponent(String(alertId))}/resolve`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: alertResolution, signal
    },
      options);
    }




export const getResolveSpendingAlertMutationKey = () => ['resolveSpendingAlert'] as const;

export const getResolveSpendingAlertMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resolveSpendingAlert>>, TError,ResolveSpendingAlertMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof resolveSpendingAlert>>, TError,ResolveSpendingAlertMutationVariables, TContext> => {

const mutationKey = getResolveSpendingAlertMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof resolveSpendingAlert>>, ResolveSpendingAlertMutationVariables> = (props) => {
          const {alertId,data} = props ?? {};

          return  resolveSpendingAlert(alertId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ResolveSpendingAlertMutationResult = NonNullable<Awaited<ReturnType<typeof resolveSpendingAlert>>>
    export type ResolveSpendingAlertMutationBody = AlertResolution
    export type ResolveSpendingAlertMutationError = ErrorType<ErrorBody>
    export type ResolveSpendingAlertMutationVariables = {alertId: string;data: AlertResolution}

    export const useResolveSpendingAlert = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resolveSpendingAlert>>, TError,ResolveSpendingAlertMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof resolveSpendingAlert>>,
        TError,
        ResolveSpendingAlertMutationVariables,
        TContext
      > => {
      return useMutation(getResolveSpendingAlertMutationOptions(options), queryClient);
    }

export const getTender = (
    tenderId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<TenderDetail>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetTenderQueryKey = (tenderId: string,) => {
    const queryKey = [
    `/tenders/${tenderId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getTender>>, ErrorType<ErrorBody>>;
    }


export const getGetTenderQueryOptions = <TData = Awaited<ReturnType<typeof getTender>>, TError = ErrorType<ErrorBody>>(tenderId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetTenderQueryKey(tenderId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getTender>>> = ({ signal }) => getTender(tenderId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: tenderId !== null && tenderId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> }
}

export type GetTenderQueryResult = NonNullable<Awaited<ReturnType<typeof getTender>>>
export type GetTenderQueryError = ErrorType<ErrorBody>


export function useGetTender<TData = Awaited<ReturnType<typeof getTender>>, TError = ErrorType<ErrorBody>>(
 tenderId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTender>>,
          TError,
          Awaited<ReturnType<typeof getTender>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> }
export function useGetTender<TData = Awaited<ReturnType<typeof getTender>>, TError = ErrorType<ErrorBody>>(
 tenderId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTender>>,
          TError,
          Awaited<ReturnType<typeof getTender>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> }
export function useGetTender<TData = Awaited<ReturnType<typeof getTender>>, TError = ErrorType<ErrorBody>>(
 tenderId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> }
export function useGetTender<TData = Awaited<ReturnType<typeof getTender>>, TError = ErrorType<ErrorBody>>(
 tenderId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTender>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> } {

  const queryOptions = getGetTenderQueryOptions(tenderId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getTender>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const awardTender = (
    tenderId: string,
    tenderAward: TenderAward,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}/award`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: tenderAward, signal
    },
      options);
    }




export const getAwardTenderMutationKey = () => ['awardTender'] as const;

export const getAwardTenderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof awardTender>>, TError,AwardTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof awardTender>>, TError,AwardTenderMutationVariables, TContext> => {

const mutationKey = getAwardTenderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof awardTender>>, AwardTenderMutationVariables> = (props) => {
          const {tenderId,data} = props ?? {};

          return  awardTender(tenderId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AwardTenderMutationResult = NonNullable<Awaited<ReturnType<typeof awardTender>>>
    export type AwardTenderMutationBody = TenderAward
    export type AwardTenderMutationError = ErrorType<ErrorBody>
    export type AwardTenderMutationVariables = {tenderId: string;data: TenderAward}

    export const useAwardTender = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof awardTender>>, TError,AwardTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof awardTender>>,
        TError,
        AwardTenderMutationVariables,
        TContext
      > => {
      return useMutation(getAwardTenderMutationOptions(options), queryClient);
    }

export const addBid = (
    tenderId: string,
    bidInput: BidInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<TenderDetail>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}/bids`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bidInput, signal
    },
      options);
    }




export const getAddBidMutationKey = () => ['addBid'] as const;

export const getAddBidMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addBid>>, TError,AddBidMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addBid>>, TError,AddBidMutationVariables, TContext> => {

const mutationKey = getAddBidMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addBid>>, AddBidMutationVariables> = (props) => {
          const {tenderId,data} = props ?? {};

          return  addBid(tenderId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type AddBidMutationResult = NonNullable<Awaited<ReturnType<typeof addBid>>>
    export type AddBidMutationBody = BidInput
    export type AddBidMutationError = ErrorType<ErrorBody>
    export type AddBidMutationVariables = {tenderId: string;data: BidInput}

    export const useAddBid = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addBid>>, TError,AddBidMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addBid>>,
        TError,
        AddBidMutationVariables,
        TContext
      > => {
      return useMutation(getAddBidMutationOptions(options), queryClient);
    }

export const removeBid = (
    tenderId: string,
    bidId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}/bids/${encodeURIComponent(String(bidId))}`, method: 'DELETE', signal
    },
      options);
    }




export const getRemoveBidMutationKey = () => ['removeBid'] as const;

export const getRemoveBidMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeBid>>, TError,RemoveBidMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeBid>>, TError,RemoveBidMutationVariables, TContext> => {

const mutationKey = getRemoveBidMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeBid>>, RemoveBidMutationVariables> = (props) => {
          const {tenderId,bidId} = props ?? {};

          return  removeBid(tenderId,bidId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RemoveBidMutationResult = NonNullable<Awaited<ReturnType<typeof removeBid>>>

    export type RemoveBidMutationError = ErrorType<ErrorBody>
    export type RemoveBidMutationVariables = {tenderId: string;bidId: string}

    export const useRemoveBid = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeBid>>, TError,RemoveBidMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeBid>>,
        TError,
        RemoveBidMutationVariables,
        TContext
      > => {
      return useMutation(getRemoveBidMutationOptions(options), queryClient);
    }

export const cancelTender = (
    tenderId: string,
    financeNote: FinanceNote,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: financeNote, signal
    },
      options);
    }




export const getCancelTenderMutationKey = () => ['cancelTender'] as const;

export const getCancelTenderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelTender>>, TError,CancelTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelTender>>, TError,CancelTenderMutationVariables, TContext> => {

const mutationKey = getCancelTenderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelTender>>, CancelTenderMutationVariables> = (props) => {
          const {tenderId,data} = props ?? {};

          return  cancelTender(tenderId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelTenderMutationResult = NonNullable<Awaited<ReturnType<typeof cancelTender>>>
    export type CancelTenderMutationBody = FinanceNote
    export type CancelTenderMutationError = ErrorType<ErrorBody>
    export type CancelTenderMutationVariables = {tenderId: string;data: FinanceNote}

    export const useCancelTender = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelTender>>, TError,CancelTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelTender>>,
        TError,
        CancelTenderMutationVariables,
        TContext
      > => {
      return useMutation(getCancelTenderMutationOptions(options), queryClient);
    }

export const voteOnTender = (
    tenderId: string,
    bidChoice: BidChoice,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/tenders/${encodeURIComponent(String(tenderId))}/vote`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: bidChoice, signal
    },
      options);
    }




export const getVoteOnTenderMutationKey = () => ['voteOnTender'] as const;

export const getVoteOnTenderMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof voteOnTender>>, TError,VoteOnTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof voteOnTender>>, TError,VoteOnTenderMutationVariables, TContext> => {

const mutationKey = getVoteOnTenderMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof voteOnTender>>, VoteOnTenderMutationVariables> = (props) => {
          const {tenderId,data} = props ?? {};

          return  voteOnTender(tenderId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type VoteOnTenderMutationResult = NonNullable<Awaited<ReturnType<typeof voteOnTender>>>
    export type VoteOnTenderMutationBody = BidChoice
    export type VoteOnTenderMutationError = ErrorType<ErrorBody>
    export type VoteOnTenderMutationVariables = {tenderId: string;data: BidChoice}

    export const useVoteOnTender = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof voteOnTender>>, TError,VoteOnTenderMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof voteOnTender>>,
        TError,
        VoteOnTenderMutationVariables,
        TContext
      > => {
      return useMutation(getVoteOnTenderMutationOptions(options), queryClient);
    }

export const previewUnitList = (
    unitList: UnitList,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnitPreview>(
      {url: `/unit-imports/list-preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: unitList, signal
    },
      options);
    }




export const getPreviewUnitListMutationKey = () => ['previewUnitList'] as const;

export const getPreviewUnitListMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewUnitList>>, TError,PreviewUnitListMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewUnitList>>, TError,PreviewUnitListMutationVariables, TContext> => {

const mutationKey = getPreviewUnitListMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewUnitList>>, PreviewUnitListMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  previewUnitList(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewUnitListMutationResult = NonNullable<Awaited<ReturnType<typeof previewUnitList>>>
    export type PreviewUnitListMutationBody = UnitList
    export type PreviewUnitListMutationError = ErrorType<ErrorBody>
    export type PreviewUnitListMutationVariables = {data: UnitList}

    export const usePreviewUnitList = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewUnitList>>, TError,PreviewUnitListMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewUnitList>>,
        TError,
        PreviewUnitListMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewUnitListMutationOptions(options), queryClient);
    }

/**
 * Read units from a CSV or XLSX file. Nothing is stored.
 */
export const previewUnitFile = (
    previewUnitFileBody: PreviewUnitFileBody,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`file`, previewUnitFileBody.file);

      return sendRequest<UnitPreview>(
      {url: `/unit-imports/preview`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getPreviewUnitFileMutationKey = () => ['previewUnitFile'] as const;

export const getPreviewUnitFileMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewUnitFile>>, TError,PreviewUnitFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewUnitFile>>, TError,PreviewUnitFileMutationVariables, TContext> => {

const mutationKey = getPreviewUnitFileMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewUnitFile>>, PreviewUnitFileMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  previewUnitFile(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewUnitFileMutationResult = NonNullable<Awaited<ReturnType<typeof previewUnitFile>>>
    export type PreviewUnitFileMutationBody = PreviewUnitFileBody
    export type PreviewUnitFileMutationError = ErrorType<ErrorBody>
    export type PreviewUnitFileMutationVariables = {data: PreviewUnitFileBody}

    /** Read units from a CSV or XLSX file. Nothing is stored. */
export const usePreviewUnitFile = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewUnitFile>>, TError,PreviewUnitFileMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewUnitFile>>,
        TError,
        PreviewUnitFileMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewUnitFileMutationOptions(options), queryClient);
    }

export const previewPastedUnits = (
    pastedUnits: PastedUnits,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnitPreview>(
      {url: `/unit-imports/text-preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pastedUnits, signal
    },
      options);
    }




export const getPreviewPastedUnitsMutationKey = () => ['previewPastedUnits'] as const;

export const getPreviewPastedUnitsMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewPastedUnits>>, TError,PreviewPastedUnitsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewPastedUnits>>, TError,PreviewPastedUnitsMutationVariables, TContext> => {

const mutationKey = getPreviewPastedUnitsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewPastedUnits>>, PreviewPastedUnitsMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  previewPastedUnits(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewPastedUnitsMutationResult = NonNullable<Awaited<ReturnType<typeof previewPastedUnits>>>
    export type PreviewPastedUnitsMutationBody = PastedUnits
    export type PreviewPastedUnitsMutationError = ErrorType<ErrorBody>
    export type PreviewPastedUnitsMutationVariables = {data: PastedUnits}

    export const usePreviewPastedUnits = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewPastedUnits>>, TError,PreviewPastedUnitsMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewPastedUnits>>,
        TError,
        PreviewPastedUnitsMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewPastedUnitsMutationOptions(options), queryClient);
    }

export const getUnitAccount = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<UnitAccount>(
      {url: `/units/${encodeURIComponent(String(unitId))}`, method: 'GET', signal
    },
      options);
    }




export const getGetUnitAccountQueryKey = (unitId: string,) => {
    const queryKey = [
    `/units/${unitId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getUnitAccount>>, ErrorType<ErrorBody>>;
    }


export const getGetUnitAccountQueryOptions = <TData = Awaited<ReturnType<typeof getUnitAccount>>, TError = ErrorType<ErrorBody>>(unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetUnitAccountQueryKey(unitId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getUnitAccount>>> = ({ signal }) => getUnitAccount(unitId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: unitId !== null && unitId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> }
}

export type GetUnitAccountQueryResult = NonNullable<Awaited<ReturnType<typeof getUnitAccount>>>
export type GetUnitAccountQueryError = ErrorType<ErrorBody>


export function useGetUnitAccount<TData = Awaited<ReturnType<typeof getUnitAccount>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUnitAccount>>,
          TError,
          Awaited<ReturnType<typeof getUnitAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> }
export function useGetUnitAccount<TData = Awaited<ReturnType<typeof getUnitAccount>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUnitAccount>>,
          TError,
          Awaited<ReturnType<typeof getUnitAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> }
export function useGetUnitAccount<TData = Awaited<ReturnType<typeof getUnitAccount>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> }
export function useGetUnitAccount<TData = Awaited<ReturnType<typeof getUnitAccount>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUnitAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> } {

  const queryOptions = getGetUnitAccountQueryOptions(unitId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUnitAccount>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const makeAgreement = (
    unitId: string,
    agreementInput: AgreementInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<IssuedCharges>(
      {url: `/units/${encodeURIComponent(String(unitId))}/agreements`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: agreementInput, signal
    },
      options);
    }




export const getMakeAgreementMutationKey = () => ['makeAgreement'] as const;

export const getMakeAgreementMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof makeAgreement>>, TError,MakeAgreementMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof makeAgreement>>, TError,MakeAgreementMutationVariables, TContext> => {

const mutationKey = getMakeAgreementMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof makeAgreement>>, MakeAgreementMutationVariables> = (props) => {
          const {unitId,data} = props ?? {};

          return  makeAgreement(unitId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MakeAgreementMutationResult = NonNullable<Awaited<ReturnType<typeof makeAgreement>>>
    export type MakeAgreementMutationBody = AgreementInput
    export type MakeAgreementMutationError = ErrorType<ErrorBody>
    export type MakeAgreementMutationVariables = {unitId: string;data: AgreementInput}

    export const useMakeAgreement = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof makeAgreement>>, TError,MakeAgreementMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof makeAgreement>>,
        TError,
        MakeAgreementMutationVariables,
        TContext
      > => {
      return useMutation(getMakeAgreementMutationOptions(options), queryClient);
    }

export const downloadCertificate = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/units/${encodeURIComponent(String(unitId))}/certificate.pdf`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadCertificateQueryKey = (unitId: string,) => {
    const queryKey = [
    `/units/${unitId}/certificate.pdf`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadCertificate>>, ErrorType<ErrorBody>>;
    }


export const getDownloadCertificateQueryOptions = <TData = Awaited<ReturnType<typeof downloadCertificate>>, TError = ErrorType<ErrorBody>>(unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadCertificateQueryKey(unitId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadCertificate>>> = ({ signal }) => downloadCertificate(unitId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: unitId !== null && unitId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> }
}

export type DownloadCertificateQueryResult = NonNullable<Awaited<ReturnType<typeof downloadCertificate>>>
export type DownloadCertificateQueryError = ErrorType<ErrorBody>


export function useDownloadCertificate<TData = Awaited<ReturnType<typeof downloadCertificate>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadCertificate>>,
          TError,
          Awaited<ReturnType<typeof downloadCertificate>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> }
export function useDownloadCertificate<TData = Awaited<ReturnType<typeof downloadCertificate>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadCertificate>>,
          TError,
          Awaited<ReturnType<typeof downloadCertificate>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> }
export function useDownloadCertificate<TData = Awaited<ReturnType<typeof downloadCertificate>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> }
export function useDownloadCertificate<TData = Awaited<ReturnType<typeof downloadCertificate>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadCertificate>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> } {

  const queryOptions = getDownloadCertificateQueryOptions(unitId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadCertificate>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const moveOut = (
    unitId: string,
    moveOutBody: MoveOut,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/units/${encodeURIComponent(String(unitId))}/move-out`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moveOutBody, signal
    },
      options);
    }




export const getMoveOutMutationKey = () => ['moveOut'] as const;

export const getMoveOutMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof moveOut>>, TError,MoveOutMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof moveOut>>, TError,MoveOutMutationVariables, TContext> => {

const mutationKey = getMoveOutMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof moveOut>>, MoveOutMutationVariables> = (props) => {
          const {unitId,data} = props ?? {};

          return  moveOut(unitId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MoveOutMutationResult = NonNullable<Awaited<ReturnType<typeof moveOut>>>
    export type MoveOutMutationBody = MoveOut
    export type MoveOutMutationError = ErrorType<ErrorBody>
    export type MoveOutMutationVariables = {unitId: string;data: MoveOut}

    export const useMoveOut = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof moveOut>>, TError,MoveOutMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof moveOut>>,
        TError,
        MoveOutMutationVariables,
        TContext
      > => {
      return useMutation(getMoveOutMutationOptions(options), queryClient);
    }

export const remindUnit = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/units/${encodeURIComponent(String(unitId))}/reminders`, method: 'POST', signal
    },
      options);
    }




export const getRemindUnitMutationKey = () => ['remindUnit'] as const;

export const getRemindUnitMutationOptions = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof remindUnit>>, TError,RemindUnitMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof remindUnit>>, TError,RemindUnitMutationVariables, TContext> => {

const mutationKey = getRemindUnitMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof remindUnit>>, RemindUnitMutationVariables> = (props) => {
          const {unitId} = props ?? {};

          return  remindUnit(unitId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RemindUnitMutationResult = NonNullable<Awaited<ReturnType<typeof remindUnit>>>

    export type RemindUnitMutationError = ErrorType<ErrorBody>
    export type RemindUnitMutationVariables = {unitId: string}

    export const useRemindUnit = <TError = ErrorType<ErrorBody>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof remindUnit>>, TError,RemindUnitMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof remindUnit>>,
        TError,
        RemindUnitMutationVariables,
        TContext
      > => {
      return useMutation(getRemindUnitMutationOptions(options), queryClient);
    }

export const downloadStatementCsv = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/units/${encodeURIComponent(String(unitId))}/statement.csv`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadStatementCsvQueryKey = (unitId: string,) => {
    const queryKey = [
    `/units/${unitId}/statement.csv`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, ErrorType<ErrorBody>>;
    }


export const getDownloadStatementCsvQueryOptions = <TData = Awaited<ReturnType<typeof downloadStatementCsv>>, TError = ErrorType<ErrorBody>>(unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadStatementCsvQueryKey(unitId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadStatementCsv>>> = ({ signal }) => downloadStatementCsv(unitId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: unitId !== null && unitId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> }
}

export type DownloadStatementCsvQueryResult = NonNullable<Awaited<ReturnType<typeof downloadStatementCsv>>>
export type DownloadStatementCsvQueryError = ErrorType<ErrorBody>


export function useDownloadStatementCsv<TData = Awaited<ReturnType<typeof downloadStatementCsv>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadStatementCsv>>,
          TError,
          Awaited<ReturnType<typeof downloadStatementCsv>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> }
export function useDownloadStatementCsv<TData = Awaited<ReturnType<typeof downloadStatementCsv>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadStatementCsv>>,
          TError,
          Awaited<ReturnType<typeof downloadStatementCsv>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> }
export function useDownloadStatementCsv<TData = Awaited<ReturnType<typeof downloadStatementCsv>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> }
export function useDownloadStatementCsv<TData = Awaited<ReturnType<typeof downloadStatementCsv>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementCsv>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> } {

  const queryOptions = getDownloadStatementCsvQueryOptions(unitId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementCsv>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const downloadStatementPdf = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Blob>(
      {url: `/units/${encodeURIComponent(String(unitId))}/statement.pdf`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }




export const getDownloadStatementPdfQueryKey = (unitId: string,) => {
    const queryKey = [
    `/units/${unitId}/statement.pdf`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, ErrorType<ErrorBody>>;
    }


export const getDownloadStatementPdfQueryOptions = <TData = Awaited<ReturnType<typeof downloadStatementPdf>>, TError = ErrorType<ErrorBody>>(unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getDownloadStatementPdfQueryKey(unitId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof downloadStatementPdf>>> = ({ signal }) => downloadStatementPdf(unitId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: unitId !== null && unitId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> }
}

export type DownloadStatementPdfQueryResult = NonNullable<Awaited<ReturnType<typeof downloadStatementPdf>>>
export type DownloadStatementPdfQueryError = ErrorType<ErrorBody>


export function useDownloadStatementPdf<TData = Awaited<ReturnType<typeof downloadStatementPdf>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadStatementPdf>>,
          TError,
          Awaited<ReturnType<typeof downloadStatementPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> }
export function useDownloadStatementPdf<TData = Awaited<ReturnType<typeof downloadStatementPdf>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof downloadStatementPdf>>,
          TError,
          Awaited<ReturnType<typeof downloadStatementPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> }
export function useDownloadStatementPdf<TData = Awaited<ReturnType<typeof downloadStatementPdf>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> }
export function useDownloadStatementPdf<TData = Awaited<ReturnType<typeof downloadStatementPdf>>, TError = ErrorType<ErrorBody>>(
 unitId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof downloadStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> } {

  const queryOptions = getDownloadStatementPdfQueryOptions(unitId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof downloadStatementPdf>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}
