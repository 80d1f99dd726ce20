import { readMedicalSection } from './read-medical-section';
import { saveAddress } from './save-address';
import { saveMedicalRecord } from './save-medical-record';

export const recordsHandlers = { readMedicalSection, saveAddress, saveMedicalRecord };
