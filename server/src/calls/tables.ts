export interface CallsTables {}
