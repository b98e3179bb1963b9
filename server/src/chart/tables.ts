export interface ChartTables {}
