from dev.demo.accounts import DemoAccounts


def create_demo_staff_applications(accounts: DemoAccounts) -> None:
    pass
