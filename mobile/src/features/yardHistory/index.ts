export { EditNoteScreen, NewNoteScreen } from './NoteForm'
export { YardTimelineRow, YardTimelineScreen } from './YardTimelineScreen'
