/** Words with spaces between them. A * stands for any ending. */
export const doses = {
  /** A question with one of these asks for a dose. They are written without accents. */
  asking: 'dose doses dosage dosages dosing',
  /** A number before one of these states a dose. */
  measures: 'ml cc mg g oz gram* millilit* strip strips',
}
