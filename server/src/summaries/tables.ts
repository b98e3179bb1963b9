export interface SummariesTables {}
