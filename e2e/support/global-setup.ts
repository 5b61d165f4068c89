import { buildPreview } from './preview';

export default () => buildPreview('development');
