// An added course is found by its collection's id, which holds the course's.
export async function up(db) {
  await db.schema.alterTable('collections').dropColumn('course_id').execute();
}
