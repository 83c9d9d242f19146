import pytest

from engawa.monitoring.logs import describe_exception


def test_logged_exception_has_its_type_and_stack_but_no_message():
    message_text = "practice room B"
    with pytest.raises(ValueError, match=message_text) as raised:
        int(message_text)

    description = describe_exception((raised.type, raised.value, raised.tb))

    assert "ValueError" in description
    assert "test_logs.py" in description
    assert message_text not in description
