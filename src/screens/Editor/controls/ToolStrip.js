import { OptionStrip } from './OptionStrip.js';
import { OptionTile } from './OptionTile.js';

/** A strip of icon tiles. An option is `{ tool, label, icon, tileLabel?, hasBadge? }`. */
export function ToolStrip({ options, selectedTool, onSelect }) {
  const selectedIndex = options.findIndex(({ tool }) => tool === selectedTool);
  return (
    <OptionStrip selectedIndex={selectedIndex}>
      {options.map(({ tool, label, tileLabel = label, icon, hasBadge }, index) => (
        <OptionTile
          key={tool}
          label={tileLabel}
          accessibilityLabel={label}
          icon={icon}
          hasBadge={hasBadge}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(tool)}
        />
      ))}
    </OptionStrip>
  );
}
