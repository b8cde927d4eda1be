export { MapEditorScreen as default } from '../../../features/map-editor/map-editor-screen';
