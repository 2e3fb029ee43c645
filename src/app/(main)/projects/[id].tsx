export { ProjectDetailScreen as default } from '../../../screens/projects/project-detail-screen';
