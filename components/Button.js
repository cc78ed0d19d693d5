import { AppText } from './AppText.js'
import { Icon } from './Icon.js'
import { Spinner } from './Spinner.js'
import { Touchable } from './Touchable.js'

const APPEARANCE_BY_VARIANT = {
  primary: { className: 'border-accent bg-accent', color: 'onAccent' },
  secondary: { className: 'border-outline bg-raised', color: 'primary' },
  danger: { className: 'border-outline bg-raised', color: 'danger' },
  destructive: { className: 'border-danger-fill bg-danger-fill', color: 'onDanger' },
  text: { className: 'border-transparent bg-transparent', color: 'accentText' },
}
const DISABLED_APPEARANCE = { className: 'border-hairline bg-card', color: 'secondary' }

/** `isStacked` puts the icon above the label, for a narrow and tall button. */
export function Button({
  label,
  icon,
  iconColor,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  isStacked = false,
  className = '',
  ...touchableProps
}) {
  const appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCE_BY_VARIANT[variant]
  const layoutClass = isStacked ? 'flex-col gap-0.5 px-1 py-1' : 'flex-row gap-2 px-2.5 py-2'
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hasHaptics={variant !== 'text'}
      className={`min-h-[52px] items-center justify-center rounded-control border ${layoutClass} ${appearance.className} ${className}`}
      {...touchableProps}
    >
      {isBusy && <Spinner color={appearance.color} />}
      {icon && !isBusy && <Icon name={icon} color={iconColor ?? appearance.color} />}
      <AppText
        variant={isStacked ? 'smallStrong' : 'strong'}
        color={appearance.color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  )
}
