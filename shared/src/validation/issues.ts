/** What can be wrong with one field, in English. `{{limit}}` stands for the issue's limit. */
export const issueTexts = {
  required: 'Please fill this in.',
  wrongType: 'This is not the right kind of value.',
  notANumber: 'Enter a number, such as 12.5.',
  notWhole: 'Enter a whole number.',
  notZero: 'Must not be 0.',
  atLeast: 'Must be at least {{limit}}.',
  atMost: 'Must be at most {{limit}}.',
  moreThan: 'Must be greater than {{limit}}.',
  lessThan: 'Must be less than {{limit}}.',
  tooPrecise: 'Use at most {{limit}} decimal places.',
  tooShort: 'Use at least {{limit}} characters.',
  tooLong: 'Use at most {{limit}} characters.',
  tooFew: 'Add at least {{limit}}.',
  tooMany: 'At most {{limit}} are allowed.',
  duplicate: 'The same entry is listed twice.',
  unreadableText: 'This contains characters that can’t be stored.',
  notAChoice: 'Choose one of the options.',
  notAnEmail: 'Enter an email address, such as name@example.com.',
  notAPhone: 'Enter a phone number, such as +49 761 555020.',
  notACurrency: 'Enter a three-letter currency code, such as EUR.',
  notADate: 'Enter a real date as YYYY-MM-DD.',
  notATime: 'Enter a date and time with its time zone.',
  notAnId: 'This is not a valid id.',
  beforeStart: 'Must not be before the start date.',
  unknownField: 'There is no such field.',
  unknownRecord: 'The server does not know this record.',
  taken: 'This is already in use.',
  mismatch: 'This does not match.',
  fixed: 'This can’t be changed afterwards.',
} as const;

export interface Issue {
  code: keyof typeof issueTexts;
  limit?: number;
}

/** Issues by field path, such as `lines[0].qty`. */
export type Issues = Record<string, Issue>;

export const describeIssue = ({ code, limit }: Issue): string => issueTexts[code].replace('{{limit}}', String(limit));
