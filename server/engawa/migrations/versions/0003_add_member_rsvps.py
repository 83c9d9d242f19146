"""Store with each meeting the answers of its group's current members."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

FILL_MEMBER_RSVPS = """
UPDATE meetings SET member_rsvps = to_json(array(
    SELECT member_rsvp FROM (
        SELECT rsvps.profile_id AS "profileId", rsvps.answer
        FROM rsvps JOIN profiles ON profiles.id = rsvps.profile_id
        WHERE rsvps.meeting_id = meetings.id
            AND profiles.status = 'active' AND profiles.name_key IS NOT NULL
        ORDER BY rsvps.updated_at
    ) AS member_rsvp
))
"""


def upgrade() -> None:
    op.add_column(
        "meetings", sa.Column("member_rsvps", sa.JSON(), server_default="[]", nullable=False)
    )
    op.execute(FILL_MEMBER_RSVPS)


def downgrade() -> None:
    op.drop_column("meetings", "member_rsvps")
