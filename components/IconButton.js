import { Icon } from './Icon.js'
import { Touchable } from './Touchable.js'

const APPEARANCE_BY_VARIANT = {
  plain: { className: '', color: 'primary' },
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-outline bg-raised', color: 'primary' },
}

/** `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  isDisabled = false,
  className = '',
  ...touchableProps
}) {
  const appearance = APPEARANCE_BY_VARIANT[variant]
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`min-h-12 min-w-12 items-center justify-center rounded-control ${appearance.className} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} size={23} color={isDisabled ? 'secondary' : (color ?? appearance.color)} />
    </Touchable>
  )
}
