import Eye from 'lucide-react-native/icons/eye';
import Focus from 'lucide-react-native/icons/focus';
import Laugh from 'lucide-react-native/icons/laugh';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ADJUSTMENTS, AdjustTool } from './adjust/AdjustTool.js';
import { EFFECTS } from './effects/effects.js';
import { EffectsTool } from './effects/EffectsTool.js';
import { FocusTool } from './focus/FocusTool.js';
import { DISTORTIONS } from './fun/distortions.js';
import { FunTool } from './fun/FunTool.js';
import { OBJECT_RAILS } from './objectRails.js';
import { RedEyeTool } from './redEye/RedEyeTool.js';

function getToolLabels(options) {
  return Object.fromEntries(options.map(({ tool, label }) => [tool, label]));
}

/**
 * The entries of the tool rail.
 * - `Tool` renders a Stage and a ToolPanel while the rail is open.
 * - `toolLabels` names each `tool` value that the rail edits.
 * - `getStepDetail(operation)` replaces the strength in the steps list.
 * - `isSingleStep`: the rail edits its existing operation instead of adding another.
 * - `shouldKeepSelection`: "Apply to" keeps its value when the rail opens.
 * - `getPreviewOperations(operations)` changes what the canvas draws while the rail is open.
 */
export const RAILS = [
  {
    id: 'effects',
    label: 'Effects',
    icon: Sparkles,
    Tool: EffectsTool,
    toolLabels: getToolLabels(EFFECTS),
    shouldKeepSelection: true,
  },
  {
    id: 'adjust',
    label: 'Adjust',
    icon: SlidersHorizontal,
    Tool: AdjustTool,
    toolLabels: getToolLabels(ADJUSTMENTS),
    shouldKeepSelection: true,
  },
  { id: 'fun', label: 'Fun', icon: Laugh, Tool: FunTool, toolLabels: getToolLabels(DISTORTIONS) },
  ...OBJECT_RAILS,
  {
    id: 'redEye',
    label: 'Red-eye',
    icon: Eye,
    Tool: RedEyeTool,
    toolLabels: { redEye: 'Red-eye' },
    isSingleStep: true,
  },
  {
    id: 'focus',
    label: 'Focus',
    icon: Focus,
    Tool: FocusTool,
    toolLabels: { focus: 'Focus' },
    isSingleStep: true,
  },
];

export function findRailForTool(tool) {
  return RAILS.find(({ toolLabels }) => tool in toolLabels);
}
