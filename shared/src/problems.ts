import { roofProblems } from './solar/roofProblems';
import { describeIssue, type Issues } from './validation/issues';

/** Every reason for which a call or a change is refused: its HTTP status and its English text. */
export const problems = {
  invalid: [400, 'Some details are missing or not valid.'],
  malformed: [400, 'The request could not be read.'],
  unauthenticated: [401, 'Please sign in again.'],
  wrong_credentials: [401, 'The email or password is not right.'],
  member_removed: [401, 'You are no longer a member of this company.'],
  wrong_password: [403, 'That is not your current password.'],
  forbidden: [403, 'Your role does not allow this.'],
  reopen_needs_admin: [403, 'This request was lost. Only an Admin can reopen it.'],
  other_company: [403, 'This belongs to another company.'],
  not_found: [404, 'The server does not know this record.'],
  deleted: [404, 'This record has been deleted.'],
  too_large: [413, 'This is too large to send.'],
  file_too_large: [413, 'This file is larger than 25 MB.'],
  file_missing: [400, 'This file is no longer on the device.'],
  too_many_attempts: [429, 'Too many attempts. Please try again in 15 minutes.'],
  server_error: [500, 'Something went wrong on the server. Please try again.'],
  mail_failed: [502, 'The email could not be sent. Please try again.'],
  mail_not_set_up: [503, 'Mail is not set up on this server.'],

  email_taken: [409, 'There is already an account with this email.'],
  wrong_code: [400, 'This code is wrong, used or expired, or was sent to another email.'],
  last_admin: [409, 'A company needs an Admin. Make someone else Admin first.'],
  needs_invite: [409, 'A removed member comes back through a new invite.'],

  new_epoch: [409, 'The server was restored from a backup.'],
  already_exists: [409, 'A record with this id already exists.'],
  stays_deleted: [409, 'This record was deleted and cannot be created again.'],
  parent_deleted: [409, 'The record this belongs to has been deleted.'],
  changed_since: [409, 'Someone has worked on this since you last saw it, so it was not deleted.'],
  customer_has_projects: [409, 'This customer has a project, so they can’t be deleted.'],
  request_has_project: [409, 'This request became a project, and stays with it.'],
  status_backwards: [409, 'This request is already further along. A status only moves forward.'],
  request_lost: [409, 'This request was lost. An Admin can reopen it as contacted.'],
  won_needs_project: [409, 'A request is won by converting it to a project.'],
  quote_frozen: [409, 'This quote has been sent and can’t be changed. Revise it to make a new draft.'],
  quote_status: [409, 'This quote can’t move to that status any more.'],
  quote_not_draft: [409, 'Only a draft quote can be deleted.'],
  quote_empty: [409, 'A quote needs at least one line before it is sent.'],
  quote_number_taken: [409, 'Another quote already has this number.'],
  item_in_use: [409, 'This item is in use. Archive it instead.'],
  item_not_stocked: [409, 'This item is not kept in stock.'],
  ...roofProblems,
} as const satisfies Record<string, readonly [number, string]>;

export type ProblemCode = keyof typeof problems;

/** A refusal on the wire. `fields` is for people who read English; apps translate `code` and `issues`. */
export interface Problem {
  code: ProblemCode;
  message: string;
  fields?: Record<string, string>;
  issues?: Issues;
}

/** A considered "no". It never quotes a stored value, so any role may see it. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly issues?: Issues,
  ) {
    super(problems[code][1]);
  }

  get status(): number {
    return problems[this.code][0];
  }

  toProblem(): Problem {
    const { code, message, issues } = this;
    if (!issues) return { code, message };
    const fields = Object.fromEntries(Object.entries(issues).map(([field, issue]) => [field, describeIssue(issue)]));
    return { code, message, fields, issues };
  }

  /** A newer server may know codes that this build does not. */
  static from({ code, issues }: Problem): Refusal {
    return new Refusal(code in problems ? code : 'invalid', issues);
  }
}
