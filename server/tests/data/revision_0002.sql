-- A group as release 1.0.0 stores it: a creator, a guest and a former member, who all answered.
CREATE FUNCTION pg_temp.to_uuid(number int) RETURNS uuid RETURN lpad(to_hex(number), 32, '0')::uuid;

INSERT INTO users (
    id, email, device_language, notifications_enabled, created_at, is_active, is_superuser
) VALUES (pg_temp.to_uuid(2), 'ken@example.com', 'en', true, now(), true, false);

INSERT INTO groups (
    id, name, creator_user_id, revision, membership_revision, member_count, created_at
) SELECT pg_temp.to_uuid(1), 'Go Club', id, 9, 8, 2, now() FROM users;

INSERT INTO guests (id, group_id, created_at)
SELECT pg_temp.to_uuid(number), groups.id, now() FROM groups, generate_series(6, 7) AS number;

INSERT INTO profiles (
    id, group_id, user_id, guest_id, display_name, name_key, role, status, revision,
    last_read_sequence, is_muted, joined_at
)
SELECT pg_temp.to_uuid(number), groups.id, pg_temp.to_uuid(user_number),
    pg_temp.to_uuid(guest_number), display_name, lower(display_name), role, status,
    members.revision, 0, false, now()
FROM groups, (VALUES
    (3, 2, NULL, 'Ken', 'creator', 'active', 1),
    (4, NULL, 6, 'Mia', 'member', 'active', 2),
    (5, NULL, 7, 'Leo', 'member', 'left', 8)
) AS members (number, user_number, guest_number, display_name, role, status, revision);

INSERT INTO meetings (id, group_id, revision, title, starts_at, time_zone, edit_count)
SELECT gen_random_uuid(), id, 7, 'Practice', '2100-04-10T05:00Z', 'Asia/Tokyo', 0 FROM groups;

INSERT INTO rsvps (meeting_id, profile_id, answer, updated_at)
SELECT meetings.id, pg_temp.to_uuid(number), answer, now() - age_minutes * interval '1 minute'
FROM meetings, (VALUES (3, 'going', 1), (4, 'maybe', 2), (5, 'no', 3))
    AS answers (number, answer, age_minutes);

INSERT INTO messages (
    id, group_id, sender_profile_id, client_id, sequence, revision, body, search_text, created_at
)
SELECT gen_random_uuid(), id, pg_temp.to_uuid(4), gen_random_uuid(), 9, 9, 'Room B', 'room b', now()
FROM groups;
