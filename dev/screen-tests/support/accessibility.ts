import { isHiddenFromAccessibility, screen } from '@testing-library/react-native'

type Element = typeof screen.root

function textOf(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(textOf).join('')
}

/** Controls on screen that a screen reader could not name, or whose role it could not tell. */
export function unlabelledControls(): string[] {
  return screen.UNSAFE_root.findAll((element: Element) => {
    const { props } = element
    const type: unknown = element.type
    const label = props['aria-label'] ?? props.accessibilityLabel
    if (type === 'TextInput') return !label
    if (type !== 'View' || !props.onClick || props.accessible === false) return false
    return !(props.role ?? props.accessibilityRole) || !(label ?? textOf(element))
  })
    .filter((element: Element) => !isHiddenFromAccessibility(element))
    .map((element: Element) => `“${textOf(element)}” ${JSON.stringify(element.props.style)}`)
}
