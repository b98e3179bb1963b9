export interface PreparationTables {}
