import Crop from 'lucide-react-native/icons/crop';
import Frame from 'lucide-react-native/icons/frame';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sticker from 'lucide-react-native/icons/sticker';

import { STICKER_LABELS } from '../../imaging/stickers/stickerCatalog.js';
import { CropTool, getUncroppedOperations } from './crop/CropTool.js';
import { FRAME_LABELS, FramesTool } from './frames/FramesTool.js';
import { ObjectTool } from './objects/ObjectTool.js';

export const OBJECT_RAILS = [
  {
    id: 'text',
    label: 'Text',
    icon: MessageCircle,
    Tool: ObjectTool,
    toolLabels: { text: 'Text' },
    getStepDetail: ({ params }) => params.text,
  },
  {
    id: 'stickers',
    label: 'Stickers',
    icon: Sticker,
    Tool: ObjectTool,
    toolLabels: { sticker: 'Sticker' },
    getStepDetail: ({ params }) => STICKER_LABELS[params.stickerId],
  },
  {
    id: 'frames',
    label: 'Frames',
    icon: Frame,
    Tool: FramesTool,
    toolLabels: { frame: 'Frame' },
    getStepDetail: ({ params }) => FRAME_LABELS[params.style],
    isSingleStep: true,
  },
  {
    id: 'crop',
    label: 'Crop',
    icon: Crop,
    Tool: CropTool,
    toolLabels: { crop: 'Crop and resize' },
    getStepDetail: ({ params }) => `Size ${params.strength}`,
    isSingleStep: true,
    getPreviewOperations: getUncroppedOperations,
  },
];
