"""Let an unread count read only the index on (group_id, sequence)."""

from alembic import op

revision = "0004"
down_revision = "0003"

CONSTRAINT_NAME = "uq_messages_group_id_sequence"


def upgrade() -> None:
    op.drop_constraint(CONSTRAINT_NAME, "messages")
    op.create_unique_constraint(
        CONSTRAINT_NAME,
        "messages",
        ["group_id", "sequence"],
        postgresql_include=["sender_profile_id", "deleted_at"],
    )


def downgrade() -> None:
    op.drop_constraint(CONSTRAINT_NAME, "messages")
    op.create_unique_constraint(CONSTRAINT_NAME, "messages", ["group_id", "sequence"])
