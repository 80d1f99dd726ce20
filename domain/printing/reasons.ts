export type PrintingReason = 'nothingToPrint' | 'printerUnavailable';
