/** Colour means status and nothing else. */
export type Status = 'attention' | 'good' | 'danger' | 'info'

/** What text and icons can be drawn in. */
export type Tone = Status | 'ink' | 'inkSoft' | 'inkQuiet' | 'onAction'
