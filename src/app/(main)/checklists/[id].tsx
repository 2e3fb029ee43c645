export { ChecklistDetailScreen as default } from '../../../screens/checklists/checklist-detail-screen';
