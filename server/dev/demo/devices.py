from dev.demo.accounts import DemoAccounts


def create_demo_devices(accounts: DemoAccounts) -> None:
    pass
