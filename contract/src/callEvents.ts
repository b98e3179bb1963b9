export interface CallEvents {}

export interface CallRequests {}
