async def test_pending_command_does_not_block_another_type(cabinet, device):
    await cabinet.send_command("power", {"powerOn": False})
    await cabinet.send_command("light", {"lightOn": True})

    commands = (await device.poll_commands()).json()

    assert [command["type"] for command in commands] == ["power", "light"]
