export { appendRecords, buildTreatmentDraft } from './appendRecords';
export { appendWorkplace, buildAppData } from './buildAppData';
export { createContext } from './createContext';
export { changePaySettings, editTreatment } from './edits';
export { getByName, getLedger, getScope, getTotals, listTreatmentValues } from './queries';
