from dev.demo.accounts import DemoAccounts


def create_demo_consultations(accounts: DemoAccounts) -> None:
    pass
