export { ChecklistFormScreen as default } from '../../../screens/checklists/checklist-form-screen';
