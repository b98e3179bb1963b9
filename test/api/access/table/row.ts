export const MEMBER = 'the member';
export const OTHER_MEMBER = 'another member';
export const PROVIDER = 'their provider';
/** Has a hold and a cancelled visit with the member, which open no chart. */
export const OTHER_PROVIDER = 'another provider';
export const COORDINATOR = 'a coordinator';
export const EDITOR = 'an editor';
export const SIGNED_OUT = 'someone signed out';

export const ALL_BUT_THE_MEMBER = [
  OTHER_MEMBER,
  PROVIDER,
  OTHER_PROVIDER,
  COORDINATOR,
  EDITOR,
] as const;
export const SIGNED_IN = [MEMBER, ...ALL_BUT_THE_MEMBER] as const;
export const ANYONE = [SIGNED_OUT, ...SIGNED_IN] as const;

export type Who = (typeof ANYONE)[number];

/** A word such as `:visit`, in the path or as a value, stands for that thing in the world. */
export interface Request {
  /** A method and a path, or EVENT and the name of a socket event. Any further words tell two rows apart. */
  call: string;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** A valid request, and who may make it. Everyone else gets 404, or 401 when signed out. */
export interface Row extends Request {
  allowed: readonly Who[];
  /** Words that the allowed find in their answer. */
  shows?: string;
  /** These succeed too, but only on their own data: they never get what `shows` names. */
  ownOnly?: readonly Who[];
  /** These may use the route, but not with this input. They get 400. */
  invalidFrom?: readonly Who[];
  /** The entry that allowed staff leave in the member's audit trail. */
  audit?: string;
}
