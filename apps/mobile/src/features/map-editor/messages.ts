import type { Messages } from '../../i18n/messages';

export const mapEditorMessages = {
  title: { zh: '地图编辑', en: 'Map editor' },
  start: {
    title: { zh: '小区在哪里？', en: 'Where is the compound?' },
    message: {
      zh: '在小区里开启定位，即可边走边标记围栏。不在现场时，请输入小区的坐标。',
      en: 'On site, turn on location and mark the fence as you walk. From elsewhere, enter its coordinates.',
    },
    coordinates: { zh: '经度, 纬度', en: 'Longitude, latitude' },
    coordinatesHint: {
      zh: '可从高德地图的坐标拾取器复制。',
      en: 'Copy them from Amap’s coordinate picker (GCJ-02).',
    },
    confirm: { zh: '开始绘制', en: 'Start drawing' },
    useOwnPosition: { zh: '从我的位置开始', en: 'Start from my location' },
  },
  layers: {
    fence: { zh: '围栏', en: 'Fence' },
    gates: { zh: '大门', en: 'Gates' },
    buildings: { zh: '楼栋', en: 'Buildings' },
  },
  fenceHint: {
    zh: '依次点按或走到各个拐点，拖动可调整。',
    en: 'Tap or walk to each corner in order. Drag one to move it.',
  },
  landmarkHint: { zh: '点按地图，标出{{name}}的位置。', en: 'Tap the map to place {{name}}.' },
  chooseLandmark: {
    zh: '已全部标出。选择一项可调整位置。',
    en: 'All are placed. Choose one to move it.',
  },
  noLandmarks: {
    gates: {
      zh: '在门禁设置中添加大门后，即可在这里标出。',
      en: 'Add a gate in Door settings, then place it here.',
    },
    buildings: {
      zh: '导入房屋名册后，即可在这里标出楼栋。',
      en: 'Import the roster, then place its buildings here.',
    },
  },
  markOwnPosition: { zh: '标在脚下', en: 'Mark where I stand' },
  accuracy: { zh: '±{{meters}} 米', en: '±{{meters}} m' },
  permissionReason: {
    zh: '用于把您所在的位置标到小区地图上，只会保存您标记的点。',
    en: 'It lets you mark where you stand. Only the points that you mark are saved.',
  },
  editsKept: { zh: '您的修改还在，请重试。', en: 'Your changes are kept. Try again.' },
  undo: { zh: '撤销', en: 'Undo' },
  clearFence: { zh: '重画', en: 'Redraw' },
  removeLandmark: { zh: '移除', en: 'Remove' },
  tiles: {
    title: { zh: '底图', en: 'Base map' },
    introTitle: { zh: '显示周边道路', en: 'Show the streets around' },
    message: {
      zh: '可选，需有瓦片服务的授权。',
      en: 'Optional. Use a tile service that you are licensed for.',
    },
    urlTemplate: { zh: '瓦片地址', en: 'Tile address' },
    datum: { zh: '坐标系', en: 'Coordinate system' },
    attribution: { zh: '版权信息', en: 'Copyright notice' },
    remove: { zh: '不使用底图', en: 'Use no base map' },
  },
} satisfies Messages;
